import { projectPosition, unprojectPoint } from "@/map/mercator";

// The northern edge of the second row of Web Mercator tiles at zoom 2: atan(sinh(π / 2)).
const QUARTER_LATITUDE = 66.51326;

test("projectPosition matches Web Mercator's tile boundaries", () => {
  expect(projectPosition({ lat: QUARTER_LATITUDE, lon: 90 })).toEqual({
    x: 0.75,
    y: expect.closeTo(0.25, 6),
  });
});

test("unprojectPoint wraps an x beyond the date line", () => {
  expect(unprojectPoint({ x: 1.25, y: 0.5 })).toEqual({ lat: 0, lon: -90 });
});
