import { UNKNOWN_HOUR } from "@/forecastSchema";
import { findCleanestWindow } from "@/surf/cleanWindow";
import { summariseWeek } from "@/surf/weekSummary";
import { DAY } from "@/time";
import {
  createHours,
  createWaves,
  GALE,
  GROUNDSWELL,
  ONSHORE_WIND,
  OUTGOING_SWELL,
  STORM_SEA,
} from "./fixtures";

const createSwell = (height_m) => createWaves([{ ...GROUNDSWELL, height_m }]);

/** Each argument holds the overrides for one day's daylight hours. */
function summariseDays(...days) {
  const week = days.map((overrides) => ({ daytime: createHours(overrides) }));
  const outlooks = week.map(({ daytime }) =>
    findCleanestWindow(daytime, [{ start: 0, end: DAY }], 0),
  );
  return summariseWeek(week, outlooks);
}

test("all days share one height scale", () => {
  const summaries = summariseDays([createSwell(1)], [createSwell(2), createSwell(4)]);
  expect(summaries.map(({ relativeHeight }) => relativeHeight)).toEqual([0.25, 1]);
});

test("a day past the forecast's end has no sea", () => {
  expect(summariseDays([UNKNOWN_HOUR])[0].sea).toBeNull();
});

test("a storm without swell shows its total sea", () => {
  const [{ sea }] = summariseDays([{}, createWaves([], STORM_SEA)]);
  expect(sea).toMatchObject({ shows: "total", height_m: 5 });
});

test("a swell that is heading away does not set the day's height", () => {
  const [{ sea }] = summariseDays([createWaves([OUTGOING_SWELL]), createSwell(1)]);
  expect(sea.height_m).toBe(1);
});

test("the wind is that of the clean window", () => {
  const [{ wind }] = summariseDays([{}, ONSHORE_WIND, ONSHORE_WIND]);
  expect(wind.effect).toBe("offshore");
});

test("a gale takes precedence over the wind of the clean window", () => {
  const [{ wind }] = summariseDays([{}, {}, GALE]);
  expect(wind.kph).toBe(GALE.wind_kph);
});

test.each([
  ["the larger clean swell", [[createSwell(1)], [createSwell(2)]], 1],
  ["the longer window", [[{}], [{}, {}]], 1],
  ["a clean day, not a larger onshore one", [[{}], [{ ...createSwell(3), ...ONSHORE_WIND }]], 0],
  ["absent without any window", [[ONSHORE_WIND], [GALE]], -1],
])("the best day is %s", (_, days, expectedIndex) => {
  expect(summariseDays(...days).findIndex(({ isBest }) => isBest)).toBe(expectedIndex);
});
