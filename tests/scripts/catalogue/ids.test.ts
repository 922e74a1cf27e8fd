import assert from "node:assert/strict";
import { test } from "node:test";
import { assignIds, attachReleasedIds } from "../../../scripts/catalogue/ids";

function createSite(overrides) {
  return { name: "Sainte-Anne", region: "Brittany", country: "FR", lat: 48, lon: -4, ...overrides };
}

function rebuildIds(sites, releasedStations) {
  return assignIds(attachReleasedIds(sites, releasedStations, createSite)).map(({ id }) => id);
}

const RELEASED = [createSite({ id: "sainte-anne-fr" })];

test("new namesakes get the region, then a number", () => {
  const sites = [47, 48, 49].map((lat) => createSite({ lat }));
  assert.deepEqual(rebuildIds(sites, []), [
    "sainte-anne-fr",
    "sainte-anne-brittany-fr",
    "sainte-anne-brittany-fr-2",
  ]);
});

test("a new, more prominent namesake does not take a released id", () => {
  assert.deepEqual(rebuildIds([createSite({ lat: 47 }), createSite()], RELEASED), [
    "sainte-anne-brittany-fr",
    "sainte-anne-fr",
  ]);
});

test("a renamed station keeps its id", () => {
  assert.deepEqual(rebuildIds([createSite({ name: "Santez-Anna" })], RELEASED), ["sainte-anne-fr"]);
});

test("a station that moves 5 km keeps its id", () => {
  assert.deepEqual(rebuildIds([createSite({ lat: 48.045 })], RELEASED), ["sainte-anne-fr"]);
});

test("a released station that leaves the sources is carried over", () => {
  assert.deepEqual(rebuildIds([createSite({ name: "Brest", lat: 49 })], RELEASED), [
    "brest-fr",
    "sainte-anne-fr",
  ]);
});
