import * as fc from "fast-check";
import { angleBetween } from "@/geometry";
import { leadSwell, rankedTrains, swellKind, swellTrend } from "@/surf/swells";
import { wavePower } from "@/waves";
import { bearingArbitrary, createWaves, hourFieldsArbitrary, OUTGOING_SWELL } from "./fixtures";

test.each([
  [5.4, "chop"],
  [5.5, "wind swell"],
  [8.4, "wind swell"],
  [8.5, "medium period"],
  [11.4, "medium period"],
  [11.5, "groundswell"],
  [14.4, "groundswell"],
  [14.5, "long period"],
])("a period of %d s is classified by its rounded value as %s", (period_s, expected) => {
  expect(swellKind(period_s)).toBe(expected);
});

test("rankedTrains returns every swell and the wind sea in descending order of power", () => {
  fc.assert(
    fc.property(hourFieldsArbitrary, bearingArbitrary, (hour, seaward) => {
      const powers = [...hour.swells, hour.windSea].filter(Boolean).map(wavePower);
      expect(rankedTrains(hour, seaward).map(wavePower)).toEqual(powers.sort((a, b) => b - a));
    }),
  );
});

test("leadSwell is the most powerful swell within 112.5° of the seaward bearing", () => {
  fc.assert(
    fc.property(hourFieldsArbitrary, bearingArbitrary, (hour, seaward) => {
      const incoming = hour.swells.filter(({ dir_deg }) => angleBetween(dir_deg, seaward) < 112.5);
      const lead = leadSwell(rankedTrains(hour, seaward));
      expect(lead ? wavePower(lead) : 0).toBe(Math.max(0, ...incoming.map(wavePower)));
    }),
  );
});

test("no swell is marked as heading away without a seaward bearing", () => {
  expect(rankedTrains(createWaves([OUTGOING_SWELL]), null)[0].role).toBe("swell");
});

test.each([
  [1, 1.2, "building"],
  [1, 1.19, "steady"],
  [1, 0.8, "dropping"],
  [2, 2.29, "steady"],
  [2, 2.3, "building"],
  [0, 0.2, "building"],
])("a change from %d m to %d m is %s", (from_m, to_m, expected) => {
  expect(swellTrend(from_m, to_m).change).toBe(expected);
});

test("swellTrend is null when the later height is unknown", () => {
  expect(swellTrend(1.5, null)).toBeNull();
});
