import { coefficientBand, dayCoefficient, dayRange, isAlmostTideless } from "@/tides/coefficient";
import { DAY, HOUR } from "@/time";

const day = { start: 0, end: DAY };
/** Each point is [hour, height_m]. The first is a low. */
const createTurns = (...points) =>
  points.map(([hour, height_m], index) => ({
    time: hour * HOUR,
    height_m,
    type: index % 2 === 0 ? "LOW" : "HIGH",
  }));

test("a range equal to the mean spring range reads 100, very strong", () => {
  const coefficient = dayCoefficient(createTurns([3, 1.1], [9, 7], [15, 1.3], [21, 6.8]), day, 5.9);
  expect(coefficient).toBe(100);
  expect(coefficientBand(coefficient)).toBe("very strong");
});

test("steps across midnight count, and those of other days do not", () => {
  expect(dayRange(createTurns([-9, -3], [-3, 5], [3, 1], [9, 4], [25, 2], [31, 9]), day)).toBe(4);
  expect(dayRange(createTurns([15, 1], [21, 2], [27, -1.5]), day)).toBe(3.5);
});

test("a day with no turn of its own takes the step that spans it", () => {
  expect(dayRange(createTurns([-1, 0.1], [25, 0.4]), day)).toBe(0.3);
});

test("the coefficient stays within 20 and 120", () => {
  expect(dayCoefficient(createTurns([3, 0], [9, 0.1]), day, 5)).toBe(20);
  expect(dayCoefficient(createTurns([3, 0], [9, 9]), day, 5)).toBe(120);
});

test("there is no coefficient with fewer than two turns", () => {
  expect(dayCoefficient(createTurns([3, 0]), day, 5)).toBeNull();
});

test("there is no coefficient without a mean spring range", () => {
  expect(dayCoefficient(createTurns([3, 0], [9, 1]), day, null)).toBeNull();
});

test("there is no coefficient where there is almost no tide", () => {
  expect(dayCoefficient(createTurns([3, 0], [9, 0.09]), day, 0.09)).toBeNull();
});

test("only a known spring range under 0.1 m is almost tideless", () => {
  expect([0.09, 0.1, null].map(isAlmostTideless)).toEqual([true, false, false]);
});

test.each([
  [44, "weak"],
  [45, "medium"],
  [69, "medium"],
  [70, "strong"],
  [89, "strong"],
  [90, "very strong"],
])("%i is %s", (coefficient, band) => {
  expect(coefficientBand(coefficient)).toBe(band);
});
