import { getPressureTrend } from "@/barometer/pressure";

test.each([
  [1012, 1009, "falling"],
  [1012, 1010.9, "falling"],
  [1012, 1011, "steady"],
  [1023.4, 1024.4, "steady"],
  [1012, 1013.1, "rising"],
])("%d then %d hPa is %s", (previous, current, expected) => {
  expect(getPressureTrend(previous, current).direction).toBe(expected);
});

test.each([
  [1012, 1009, "good"],
  [1012, 1008.5, "good"],
  [1002, 1000, "good"],
  [1012, 1008.4, "poor"],
  [1012, 1015.6, "poor"],
  [1002, 999.9, "poor"],
  [1013, 1013, "fair"],
  [1012, 1015.5, "fair"],
])("%d then %d hPa has the fishing verdict %s", (previous, current, expected) => {
  expect(getPressureTrend(previous, current).verdict).toBe(expected);
});

test.each([
  [null, 990],
  [1012, null],
])("%s then %s hPa has no trend", (previous, current) => {
  expect(getPressureTrend(previous, current)).toBeNull();
});
