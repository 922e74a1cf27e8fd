import { UNKNOWN_HOUR } from "@/forecastSchema";
import { heightAxis, buildHeightLines, LANES } from "@/surf/chartLayout";
import { HOUR } from "@/time";
import { unitsFor } from "@/units";
import { createHours } from "./fixtures";

const WEEK = [{ hours: createHours([{}]) }, { hours: createHours([{ waveSig_m: 3.2 }]) }];

test("the height axis spans from zero to the week's highest sea", () => {
  const { y } = heightAxis(WEEK, unitsFor({ heightUnit: "m" }).height);
  expect([y(0), y(3.2)]).toEqual([LANES.sea.bottom, LANES.sea.top]);
});

test.each([
  ["m", ["1 m", "2 m", "3 m"]],
  ["ft", ["3 ft", "6 ft", "9 ft"]],
])("grid lines fall on round values in %s", (heightUnit, expected) => {
  const { grid } = heightAxis(WEEK, unitsFor({ heightUnit }).height);
  expect(grid.map(({ label }) => label)).toEqual(expected);
});

test.each([
  ["a null height splits the line", [{}, {}, UNKNOWN_HOUR, {}, {}], ["0–1", "3–5"]],
  ["an isolated hour is drawn one hour wide", [UNKNOWN_HOUR, {}, UNKNOWN_HOUR], ["1–2"]],
])("%s", (_, overrides, expectedHourRanges) => {
  const day = { start: 0, end: overrides.length * HOUR, hours: createHours(overrides) };
  const lines = buildHeightLines(
    day,
    (hour) => hour.swell_m,
    (time) => time / HOUR,
    (height_m) => height_m,
  );
  expect(lines.map((line) => `${line.at(0).x}–${line.at(-1).x}`)).toEqual(expectedHourRanges);
});
