import * as fc from "fast-check";
import { leavesShore, shoreSector, shoreWind } from "@/surf/shore";
import { bearingArbitrary, SEAWARD_DEG } from "./fixtures";

describe("shoreSector", () => {
  test.each([
    [22.4, "onshore"],
    [22.5, "cross-onshore"],
    [67.4, "cross-onshore"],
    [67.5, "cross-shore"],
    [112.4, "cross-shore"],
    [112.5, "cross-offshore"],
    [157.4, "cross-offshore"],
    [157.5, "offshore"],
    [180, "offshore"],
  ])("%d° from the seaward bearing is %s", (angle, expected) => {
    expect(shoreSector(angle, 0)).toBe(expected);
  });

  test("is invariant under a rotation of both bearings", () => {
    fc.assert(
      fc.property(bearingArbitrary, bearingArbitrary, (angle, seaward) => {
        expect(shoreSector((seaward + angle) % 360, seaward)).toBe(shoreSector(angle, 0));
      }),
    );
  });

  test("is symmetric about the seaward bearing", () => {
    fc.assert(
      fc.property(bearingArbitrary, bearingArbitrary, (angle, seaward) => {
        expect(shoreSector(seaward - angle, seaward)).toBe(shoreSector(seaward + angle, seaward));
      }),
    );
  });
});

test("leavesShore is true exactly when the opposite bearing is onshore or cross-onshore", () => {
  fc.assert(
    fc.property(bearingArbitrary, bearingArbitrary, (from, seaward) => {
      expect(leavesShore(from, seaward)).toBe(shoreSector(from + 180, seaward).endsWith("onshore"));
    }),
  );
});

test.each([
  [7.9, 270, SEAWARD_DEG, "light"],
  [8, 270, SEAWARD_DEG, "onshore"],
  [28.9, 90, SEAWARD_DEG, "offshore"],
  [29, 90, SEAWARD_DEG, "strong offshore"],
  [29, 135, SEAWARD_DEG, "strong offshore"],
  [29, 180, SEAWARD_DEG, "cross-shore"],
  [5, 90, null, "light"],
  [20, 90, null, null],
  [20, null, SEAWARD_DEG, null],
  [null, 90, SEAWARD_DEG, null],
])(
  "%p km/h from %p on a shore facing %p has the effect %p",
  (wind_kph, wind_deg, seaward, expected) => {
    expect(shoreWind({ wind_kph, wind_deg, gust_kph: null }, seaward).effect).toBe(expected);
  },
);
