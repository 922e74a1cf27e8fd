import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { turnBetween } from "@/geometry";
import { regularGrid } from "../../../server/import/nodes/regularGrid";
import { crossesShore, isOnLand } from "../../../server/import/nodes/shoreline";
import { waveNodes, weatherNodes } from "../../../server/import/nodes/stationNodes";
import { testStation } from "../../support/replies";

const GLOBAL_GRID = regularGrid({
  columns: 1440,
  rows: 721,
  first: { lat: 90, lon: 0 },
  last: { lat: -90, lon: 359.75 },
  scanningMode: 0,
});

const createStation = (lat, lon, seawardBearing_deg) =>
  testStation({ lat, lon, seawardBearing_deg });
const formatNode = (node) => node && `${node.lat} ${turnBetween(0, node.lon)}`;

describe("the wave node", () => {
  const OFF_SAN_FRANCISCO = ["37.5 -122.75", "37.25 -122.5", "37.75 -122.75"];

  function chooseWaveNode(station, seaNodes) {
    const isSea = (node) => seaNodes.includes(formatNode(node));
    return formatNode(waveNodes(station, GLOBAL_GRID, isSea).waves);
  }

  test("is seaward of the station, even if a landward node is nearer", () => {
    assert.equal(chooseWaveNode(createStation(45, -30.1, 270), ["45 -30", "45 -30.5"]), "45 -30.5");
  });

  test("is at most 50 km away", () => {
    assert.equal(chooseWaveNode(createStation(45.06, -30, 0), ["45.5 -30"]), "45.5 -30");
    assert.equal(chooseWaveNode(createStation(45.04, -30, 0), ["45.5 -30"]), undefined);
  });

  test("is the nearest sea node for an open coast (Half Moon Bay)", () => {
    const station = createStation(37.46, -122.45, 260);
    assert.equal(chooseWaveNode(station, OFF_SAN_FRANCISCO), "37.25 -122.5");
  });

  test("is found for a beach with no seaward bearing (Mimizan)", () => {
    assert.equal(chooseWaveNode(createStation(44.21, -1.29, null), ["44.25 -1.5"]), "44.25 -1.5");
  });

  test("is never a model's sea node that lies inland, across a peninsula (Brest)", () => {
    assert.equal(chooseWaveNode(createStation(48.383, -4.5, null), ["48.5 -4.75"]), undefined);
  });

  for (const [obstacle, station, seaNodes] of [
    ["a peninsula (Redwood City)", createStation(37.51, -122.21, null), OFF_SAN_FRANCISCO],
    ["the far shore of a bay (Alameda)", createStation(37.77, -122.3, 240), OFF_SAN_FRANCISCO],
    ["a narrow strait (Berkeley)", createStation(37.865, -122.31, 250), OFF_SAN_FRANCISCO],
    ["an isthmus (Auckland)", createStation(-36.84, 174.77, null), ["-37 174.5"]],
    ["12 km of land (Lake Biscarrosse)", createStation(44.35, -1.15, null), ["44.25 -1.5"]],
  ]) {
    test(`is never beyond ${obstacle}`, () => {
      assert.equal(chooseWaveNode(station, seaNodes), undefined);
    });
  }
});

describe("the weather nodes, with sea at and west of 30° W", () => {
  const isSea = ({ lon }) => lon <= 330;
  const chooseNodes = (station) => weatherNodes(station, GLOBAL_GRID, isSea, () => true);

  test("the coast's is the nearest land node, even if a sea node is nearer", () => {
    assert.equal(formatNode(chooseNodes(createStation(45, -30.02, 270)).coast), "45 -29.75");
  });

  test("the coast's is the nearest node if there is no land within 30 km", () => {
    assert.equal(formatNode(chooseNodes(createStation(45, -30.45, null)).coast), "45 -30.5");
  });

  test("the sea's is the sea node nearest to the point 10 km offshore", () => {
    assert.equal(formatNode(chooseNodes(createStation(45, -30.02, 270)).sea), "45 -30.25");
  });

  test("the sea's is the nearest sea node if there is no seaward bearing", () => {
    assert.equal(formatNode(chooseNodes(createStation(45, -29.8, null)).sea), "45 -30");
  });

  test("there is no sea or water node 80 km up a river", () => {
    const { sea, water } = chooseNodes(createStation(45, -29, null));
    assert.deepEqual([sea, water], [undefined, undefined]);
  });
});

test("shoreline crossings are detected across 180°", () => {
  const offChukotka = { lat: 64.9, lon: -179.95 };
  assert.equal(crossesShore(offChukotka, { lat: 65.1, lon: 179.3 }), true);
  assert.equal(crossesShore(offChukotka, { lat: 64.6, lon: 179.8 }), false);
});

for (const [name, lat, lon, expected] of [
  ["Paris", 48.85, 2.35, true],
  ["central Tasmania", -42, 146.5, true],
  ["Chukotka at 180°", 67, 180, true],
  ["the Bay of Biscay", 45, -4, false],
  ["the Black Sea", 43, 34, false],
  ["the ocean south of Fiji at 180°", -25, 180, false],
  ["the ocean south of Africa", -40, 20, false],
]) {
  test(`${name} is ${expected ? "land" : "water"}`, () => {
    assert.equal(isOnLand({ lat, lon }), expected);
  });
}
