import * as fc from "fast-check";
import { distanceKm } from "@/geometry";
import { findNearestRows, nearestStations } from "@/stations/nearest";

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
  lon: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
});

test("the nearest station comes first, with its distance", () => {
  const [first] = nearestStations({ lat: 48.641, lon: -2.035 }, 5);
  expect(first.station.id).toBe("saint-malo-fr");
  expect(first.distance_km).toBeCloseTo(0.5, 1);
});

test("a position far from any coast still gets `count` stations", () => {
  expect(nearestStations({ lat: 46, lon: 87 }, 10)).toHaveLength(10);
});

test("the search crosses the antimeridian", () => {
  const positions = { lats: [0, 0, 0], lons: [178, 179, -179.9] };
  expect(findNearestRows(positions, { lat: 0, lon: 179.9 }, 1)).toEqual([2]);
});

test("the result equals a full sort by distance", () => {
  fc.assert(
    fc.property(
      fc.array(positionArbitrary, { maxLength: 200, size: "max" }),
      positionArbitrary,
      fc.nat(12),
      (positions, origin, count) => {
        const columns = {
          lats: positions.map(({ lat }) => lat),
          lons: positions.map(({ lon }) => lon),
        };
        const distances = positions.map((position) => distanceKm(origin, position));
        const expected = [...distances].sort((a, b) => a - b).slice(0, count);
        expect(findNearestRows(columns, origin, count).map((row) => distances[row])).toEqual(
          expected,
        );
      },
    ),
  );
});
