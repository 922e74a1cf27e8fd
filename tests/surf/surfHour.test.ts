import * as fc from "fast-check";
import { UNKNOWN_HOUR } from "@/forecastSchema";
import {
  createHours,
  createWaves,
  GROUNDSWELL,
  hourFieldsArbitrary,
  OUTGOING_SWELL,
  STORM_SEA,
} from "./fixtures";

const getSea = (fields) => createHours([fields])[0].sea;

test("the sea is the lead swell even when a larger swell is heading away", () => {
  expect(getSea(createWaves([OUTGOING_SWELL, GROUNDSWELL]))).toMatchObject({
    shows: "swell",
    height_m: 1.5,
  });
});

test("the sea is the total, with the wind sea's period, when the wind sea is higher", () => {
  expect(getSea({ ...createWaves([GROUNDSWELL], STORM_SEA), waveSig_m: 5.2 })).toMatchObject({
    shows: "total",
    height_m: 5.2,
    train: STORM_SEA,
  });
});

test("the sea is the total, with no period, when the model omits a higher wind sea", () => {
  expect(getSea({ windSea: null, waveSig_m: 6 })).toEqual({
    shows: "total",
    height_m: 6,
    train: null,
  });
});

test("the sea is the total when the model has no swell fields", () => {
  expect(getSea({ ...UNKNOWN_HOUR, waveSig_m: 1.8 })).toEqual({
    shows: "total",
    height_m: 1.8,
    train: null,
  });
});

test("the sea is null, not flat, when every wave field is null", () => {
  expect(getSea(UNKNOWN_HOUR)).toBeNull();
});

test.each([
  [0.24, "flat"],
  [0.25, "swell"],
])("a sea of %d m is classified by its rounded height as %s", (height_m, expected) => {
  expect(getSea(createWaves([{ ...GROUNDSWELL, height_m }])).shows).toBe(expected);
});

test("the displayed height is never below the wind sea's", () => {
  fc.assert(
    fc.property(hourFieldsArbitrary, (fields) => {
      expect(getSea(fields).height_m).toBeGreaterThanOrEqual(fields.windSea?.height_m ?? 0);
    }),
  );
});

test("the trend compares the lead swell with the one 6 hours later", () => {
  const largerSwell = createWaves([{ ...GROUNDSWELL, height_m: 2 }]);
  const [firstHour] = createHours([{}, {}, {}, {}, {}, {}, largerSwell, {}]);
  expect(firstHour.trend).toEqual({ change: "building", to_m: 2 });
});
