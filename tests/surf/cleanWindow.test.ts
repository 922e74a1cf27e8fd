import * as fc from "fast-check";
import { UNKNOWN_HOUR } from "@/forecastSchema";
import { findCleanestWindow } from "@/surf/cleanWindow";
import { HOUR, MINUTE } from "@/time";
import {
  createHours,
  createWaves,
  GALE,
  GROUNDSWELL,
  hourFieldsArbitrary,
  ONSHORE_WIND,
  OUTGOING_SWELL,
  STORM_SEA,
  STRONG_OFFSHORE_WIND,
} from "./fixtures";

const createSpan = (startHour, endHour) => ({ start: startHour * HOUR, end: endHour * HOUR });

/** The outlook at time 0 when all the given hours are in daylight. */
const findOutlook = (overrides) =>
  findCleanestWindow(createHours(overrides), [createSpan(0, overrides.length)], 0);

test("the window is the longest run of clean hours", () => {
  const { window } = findOutlook([{}, ONSHORE_WIND, {}, {}, ONSHORE_WIND]);
  expect(window).toMatchObject(createSpan(2, 4));
});

test("the earlier of two equal runs is the window", () => {
  expect(findOutlook([{}, ONSHORE_WIND, {}]).window).toMatchObject(createSpan(0, 1));
});

test("a light wind is clean from any direction", () => {
  expect(findOutlook([{ ...ONSHORE_WIND, wind_kph: 7 }]).window).toMatchObject(createSpan(0, 1));
});

test("a run shorter than 30 minutes is not a window", () => {
  const hours = createHours([{}, ONSHORE_WIND]);
  expect(findCleanestWindow(hours, [createSpan(0, 2)], 31 * MINUTE).window).toBeNull();
});

test("a window does not bridge a night shorter than an hour", () => {
  const daylight = [createSpan(0, 1.25), createSpan(1.75, 4)];
  const { window } = findCleanestWindow(createHours([{}, {}, {}, {}]), daylight, 0);
  expect(window).toMatchObject(createSpan(1.75, 4));
});

test.each([
  ["no waves", createWaves([]), "flat"],
  ["a swell heading out to sea", createWaves([OUTGOING_SWELL]), "heading away"],
  ["a wind sea alone", createWaves([], STORM_SEA), "choppy"],
  ["a wind sea above the swell", createWaves([GROUNDSWELL], STORM_SEA), "choppy"],
  ["a period of 5 s", createWaves([{ ...GROUNDSWELL, period_s: 5 }]), "choppy"],
  ["an onshore wind", ONSHORE_WIND, "onshore"],
  ["a wind along the shore", { wind_deg: 0 }, "cross-shore"],
  ["an offshore wind of force 5", STRONG_OFFSHORE_WIND, "strong offshore"],
  ["a gale", GALE, "gale"],
  ["gale-force gusts in a gentle wind", { gust_kph: 62 }, "gale"],
  ["a null wind speed", { wind_kph: null }, "no wind forecast"],
  ["a null wind direction", { wind_deg: null }, "no wind forecast"],
  ["a total height alone", { ...UNKNOWN_HOUR, waveSig_m: 2 }, "no swell forecast"],
])("an hour with %s is rejected", (_, fields, reason) => {
  expect(findOutlook([fields])).toEqual({ window: null, reason });
});

test("a moderate wind is not clean without a seaward bearing", () => {
  expect(findCleanestWindow(createHours([{}], null), [createSpan(0, 1)], 0).reason).toBe(
    "no bearing",
  );
});

test("the reason for no window is the most frequent one", () => {
  expect(findOutlook([{ wind_deg: 0 }, ONSHORE_WIND, ONSHORE_WIND]).reason).toBe("onshore");
});

test("the reason after sunset is the lack of daylight", () => {
  expect(findCleanestWindow(createHours([{}, {}]), [createSpan(0, 1)], HOUR).reason).toBe(
    "no daylight",
  );
});

describe("for any day with a window", () => {
  const createTimeArbitrary = (minHour, maxHour) =>
    fc.integer({ min: minHour * 60, max: maxHour * 60 }).map((minutes) => minutes * MINUTE);
  const dayArbitrary = fc
    .record({
      fields: fc.array(hourFieldsArbitrary, { minLength: 24, maxLength: 24 }),
      daylight: fc.record({ start: createTimeArbitrary(0, 11), end: createTimeArbitrary(13, 24) }),
      now: createTimeArbitrary(0, 24),
    })
    .map((day) => ({
      ...day,
      ...findCleanestWindow(createHours(day.fields), [day.daylight], day.now),
    }))
    .filter(({ window }) => window !== null);
  const getFieldsInWindow = ({ fields, window }) =>
    fields.slice(Math.floor(window.start / HOUR), Math.ceil(window.end / HOUR));

  test("the window lies within the remaining daylight", () => {
    fc.assert(
      fc.property(dayArbitrary, ({ window, daylight, now }) => {
        expect(window.start).toBeGreaterThanOrEqual(Math.max(daylight.start, now));
        expect(window.end).toBeLessThanOrEqual(daylight.end);
      }),
    );
  });

  test("the window contains no flat hour", () => {
    fc.assert(
      fc.property(dayArbitrary, (day) => {
        const heights_m = getFieldsInWindow(day).map(({ swell_m }) => swell_m);
        expect(Math.min(...heights_m)).toBeGreaterThanOrEqual(0.25);
      }),
    );
  });

  test("the window contains no wind of force 5 or more", () => {
    fc.assert(
      fc.property(dayArbitrary, (day) => {
        const speeds_kph = getFieldsInWindow(day).map(({ wind_kph }) => wind_kph);
        expect(Math.max(...speeds_kph)).toBeLessThan(29);
      }),
    );
  });

  test("making one more hour clean never shortens the window", () => {
    fc.assert(
      fc.property(dayArbitrary, fc.nat(23), ({ fields, daylight, now, window }, index) => {
        const updated = findCleanestWindow(
          createHours(fields.with(index, {})),
          [daylight],
          now,
        ).window;
        expect(updated.end - updated.start).toBeGreaterThanOrEqual(window.end - window.start);
      }),
    );
  });
});
