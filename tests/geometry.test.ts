import { angleBetween, blendBearings, compassPoint, distanceKm, positionAlong } from "@/geometry";

test("bearings blend round the shorter arc", () => {
  expect(blendBearings(350, 10, 0.5)).toBe(0);
  expect(angleBetween(350, 10)).toBe(20);
});

test("compass points wrap at north", () => {
  expect([0, 359, 45, 290].map(compassPoint)).toEqual(["N", "N", "NE", "WNW"]);
});

test("distances and destinations cross the date line", () => {
  const start = { lat: -16.8, lon: 179.98 };
  const end = positionAlong(start, 90, 10);
  expect(end.lon).toBeCloseTo(-179.926, 2);
  expect(distanceKm(start, end)).toBeCloseTo(10, 1);
});
