import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "@/time";
import { removeStands } from "../../../server/tides/stands";

const MEAN_RANGE_M = 1.8;

/** The hours of the turns that removeStands keeps. The first turn is a high. */
function getKeptHours(hours, heights, meanRange_m) {
  const turns = hours.map((hour, index) => ({
    time: hour * HOUR,
    height_m: heights[index],
    type: index % 2 === 0 ? "HIGH" : "LOW",
  }));
  return removeStands(turns, meanRange_m).map(({ time }) => time / HOUR);
}

test("a double low water is listed once, at the lower of the two", () => {
  const hours = [0, 5, 7, 9, 12];
  assert.deepEqual(getKeptHours(hours, [2, 0.2, 0.4, 0.3, 2], MEAN_RANGE_M), [0, 5, 12]);
  assert.deepEqual(getKeptHours(hours, [2, 0.3, 0.4, 0.2, 2], MEAN_RANGE_M), [0, 9, 12]);
});

test("a series of ripples at low water is listed as one low", () => {
  const hours = [0, 4, 5, 6, 7, 8, 12];
  assert.deepEqual(
    getKeptHours(hours, [2, 0.2, 0.31, 0.22, 0.32, 0.21, 2], MEAN_RANGE_M),
    [0, 4, 12],
  );
});

test("an estuary's two-hour flood is kept", () => {
  const hours = [0, 10, 12, 22, 24];
  assert.deepEqual(getKeptHours(hours, [2, 0.3, 1.9, 0.2, 2], MEAN_RANGE_M), hours);
});

test("a mixed tide's step of 2 cm is kept", () => {
  const hours = [0, 5, 7, 9, 12];
  assert.deepEqual(getKeptHours(hours, [2, 0.2, 0.32, 0.3, 2], null), hours);
});

test("a step under 1 cm is removed", () => {
  assert.deepEqual(getKeptHours([0, 5, 7, 9, 12], [2, 0.2, 0.305, 0.3, 2], null), [0, 5, 12]);
});

test("a pair that time offsets have reordered is removed", () => {
  assert.deepEqual(getKeptHours([0, 6, 9, 8.5, 18], [2, 0.2, 0.9, 0.7, 2], null), [0, 6, 18]);
});

test("a high that height offsets have put below the next low is removed with it", () => {
  assert.deepEqual(getKeptHours([0, 6, 9, 12, 18], [2, 0.2, 0.7, 0.8, 2], null), [0, 6, 18]);
});
