import assert from "node:assert/strict";
import { test } from "node:test";
import { computeSeawardBearing } from "../../../scripts/catalogue/sea/bearing";
import { assertOnCoastline } from "../../../scripts/catalogue/sea/shore";
import { createTestSea } from "./testSea";

const MAINLAND = [0, -2, 2, 2];

test("the shore distance is measured to the nearest sea pixel", () => {
  assert.equal(Math.round(createTestSea(MAINLAND).locate(0, 0.026).shore.distanceKm), 3);
});

test("a position more than 5 km inland has no shore", () => {
  assert.equal(createTestSea(MAINLAND).locate(0, 0.05).shore, null);
});

test("a straight west coast faces 270°", () => {
  const { sea, locate } = createTestSea(MAINLAND);
  assert.equal(computeSeawardBearing(sea, locate(0, 0.005)), 270);
});

test("a shore of a narrow channel has no bearing", () => {
  const { sea, locate } = createTestSea(MAINLAND, [-2, -2, -0.03, 2]);
  assert.equal(computeSeawardBearing(sea, locate(0, 0.005)), null);
});

test("a rock with sea all round has no bearing", () => {
  const { sea, locate } = createTestSea([0, 0, 0.002, 0.002]);
  assert.equal(computeSeawardBearing(sea, locate(0.001, 0.001)), null);
});

test("a place on the lagoon side of a barrier island faces the ocean", () => {
  const { sea, locate } = createTestSea(MAINLAND, [-0.06, -2, -0.05, 2]);
  assert.equal(computeSeawardBearing(sea, locate(0, -0.051)), 270);
});

test("a place between a wide sound and the ocean has no bearing", () => {
  const { sea, locate } = createTestSea(MAINLAND, [-0.41, -2, -0.4, 2]);
  assert.equal(computeSeawardBearing(sea, locate(0, -0.401)), null);
});

for (const [location, lon] of [
  ["inland", 0.03],
  ["offshore", -0.03],
]) {
  test(`a corrected position 3 km ${location} is rejected`, () => {
    const { sea } = createTestSea(MAINLAND);
    assert.throws(() => assertOnCoastline(sea, "Beach", { lat: 0, lon }), /"Beach".*coastline/);
  });
}
