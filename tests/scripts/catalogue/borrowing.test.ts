import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "@/time";
import {
  createCandidateFinder,
  selectBorrowedGauge,
} from "../../../scripts/catalogue/gauges/borrowing";
import { measureBorrowingError } from "../../../scripts/catalogue/gauges/crossValidation";
import { createTestSea } from "./testSea";

/** 220 m wide and 44 km long. */
const SPIT = [0, -0.2, 0.002, 0.2];

function createGauge(delay_min, springRange_m = 3) {
  const start = Date.UTC(2029, 0, 1) + delay_min * MINUTE;
  return {
    springRange_m,
    highWaterTimes: Array.from({ length: 120 }, (_, index) => start + index * 12.5 * HOUR),
  };
}

function createCandidate({ distanceKm, delay_min = 0, springRange_m = 3 }) {
  return { distanceKm, gauge: createGauge(delay_min, springRange_m) };
}

test("a gauge on the same shore is nearer than a closer one across a spit", () => {
  const { sea, locate } = createTestSea(SPIT);
  const sameShore = locate(0.1, -0.001);
  const findCandidates = createCandidateFinder(sea, [locate(0, 0.003), sameShore]);
  assert.equal(findCandidates(locate(0, -0.001))[0].gauge, sameShore);
});

test("the distance to a gauge is measured round the land", () => {
  const { sea, locate } = createTestSea(SPIT);
  const [{ distanceKm }] = createCandidateFinder(sea, [locate(0, 0.003)])(locate(0, -0.001));
  assert.ok(Math.abs(distanceKm - 45) < 5, `distanceKm is ${distanceKm}`);
});

test("routes cross the antimeridian", () => {
  const { sea, locate } = createTestSea();
  assert.equal(createCandidateFinder(sea, [locate(0, 179.9)])(locate(0, -179.9)).length, 1);
});

test("a gauge more than 100 km away is not a candidate", () => {
  const { sea, locate } = createTestSea();
  assert.equal(createCandidateFinder(sea, [locate(0.91, 0)])(locate(0, 0)).length, 0);
});

test("comparison gauges lie within max(2d, d + 20 km)", () => {
  const { sea, locate } = createTestSea();
  const gauges = [0.3, 0.5, 0.7].map((lat) => locate(lat, 0));
  const candidates = createCandidateFinder(sea, gauges)(locate(0, 0));
  assert.deepEqual(
    candidates.map(({ gauge }) => gauge.lat),
    [0.3, 0.5],
  );
});

test("a held-out gauge is not its own candidate", () => {
  const { sea, locate } = createTestSea();
  const gauge = locate(0, 0);
  assert.equal(createCandidateFinder(sea, [gauge])(gauge).length, 0);
});

for (const [description, isAccepted, nearest, ...others] of [
  ["with no comparison gauge", true, { distanceKm: 60 }],
  ["30 min from its comparison gauge", true, { distanceKm: 10 }, { distanceKm: 20, delay_min: 30 }],
  [
    "31 min from its comparison gauge",
    false,
    { distanceKm: 10 },
    { distanceKm: 20, delay_min: 31 },
  ],
  [
    "with a third of its comparison gauge's range",
    false,
    { distanceKm: 10, springRange_m: 1 },
    { distanceKm: 20 },
  ],
  [
    "2 km away and 50 min from its comparison gauge",
    true,
    { distanceKm: 2 },
    { distanceKm: 20, delay_min: 50 },
  ],
  [
    "2 km away and 70 min from its comparison gauge",
    false,
    { distanceKm: 2 },
    { distanceKm: 20, delay_min: 70 },
  ],
  [
    "30 km away with a range of 0.15 m and no comparison gauge",
    false,
    { distanceKm: 30, springRange_m: 0.15 },
  ],
  [
    "in an almost tideless sea",
    true,
    { distanceKm: 30, springRange_m: 0.04 },
    { distanceKm: 40, springRange_m: 0.05, delay_min: 200 },
  ],
]) {
  test(`a gauge ${description} is ${isAccepted ? "accepted" : "rejected"}`, () => {
    const candidates = [nearest, ...others].map(createCandidate);
    assert.equal(selectBorrowedGauge(candidates), isAccepted ? candidates[0] : null);
  });
}

test("cross-validation weights trials to the distances of the places", () => {
  const near = [createCandidate({ distanceKm: 5 })];
  const far = [createCandidate({ distanceKm: 80 })];
  const trials = [
    ...Array(20).fill({ heldOut: createGauge(5), candidates: near }),
    { heldOut: createGauge(40), candidates: far },
  ];
  assert.equal(measureBorrowingError([near, far, far], trials).at(-1).median_min, 40);
});
