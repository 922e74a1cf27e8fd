import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSeries, createInstant, createRun } from "../support/storedSeries";

const ABSENT = [NaN, NaN, NaN];

/** Each partition is [height, period, direction]. */
function createWaves(step, { swell1 = ABSENT, swell2 = ABSENT, windSea = ABSENT }) {
  return createInstant(step, "waves", 2.5, ...swell1, ...swell2, ...ABSENT, ...windSea);
}

test("two swells that swap rank are each interpolated with themselves", () => {
  const run = createRun([
    createWaves(0, { swell1: [2, 14, 280], swell2: [1.1, 7, 180] }),
    createWaves(3, { swell1: [2, 7, 180], swell2: [1.1, 14, 280] }),
  ]);

  assert.deepEqual(buildSeries("swells", [run], 3)[2], [
    { height_m: 1.4, period_s: 14, dir_deg: 280 },
    { height_m: 1.7, period_s: 7, dir_deg: 180 },
  ]);
});

test("a swell is not blended with a different swell that replaces it", () => {
  const run = createRun([
    createWaves(0, { swell1: [2, 14, 280] }),
    createWaves(3, { swell1: [1, 7, 270] }),
  ]);

  assert.deepEqual(buildSeries("swellPeriod_s", [run], 4), [14, 14, 7, 7]);
});

test("halfway from 350° to 10° is 0°", () => {
  const run = createRun([
    createWaves(0, { swell1: [2, 14, 350] }),
    createWaves(2, { swell1: [2, 14, 10] }),
  ]);

  assert.deepEqual(buildSeries("swellDir_deg", [run], 3), [350, 0, 10]);
});

test("a direction that rounds to 360° is served as 0°", () => {
  const run = createRun([createWaves(0, { windSea: [1.2, 5, 359.8] })]);

  assert.deepEqual(buildSeries("windSea", [run], 1), [{ height_m: 1.2, period_s: 5, dir_deg: 0 }]);
});

test("no swell is 0 m with no direction", () => {
  const run = createRun([createWaves(0, { swell1: [0, NaN, NaN] })]);

  assert.deepEqual(buildSeries("swell_m", [run], 1), [0]);
  assert.deepEqual(buildSeries("swellDir_deg", [run], 1), [null]);
});

test("swell that was not imported is unknown, not 0 m", () => {
  assert.deepEqual(buildSeries("swell_m", [createRun([createWaves(0, {})])], 1), [null]);
});
