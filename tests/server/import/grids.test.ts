import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { turnBetween } from "@/geometry";
import { encodeMessage } from "../../../dev/grib/encode";
import { getGridKeys, getRunKeys, NOAA_FIELDS } from "../../../dev/grib/keys";
import {
  createImportFixture,
  encodeFields,
  GRID_BOUNDS,
  NORTH_STATION,
  REQUIRES_ECCODES,
  RUN,
} from "../support/importFixture";

/** 40 × 40 nodes 2 km apart around NORTH_STATION, with winds relative to the grid's axes. */
const LAMBERT_GRID = {
  gridDefinitionTemplateNumber: 30,
  shapeOfTheEarth: 6,
  Nx: 40,
  Ny: 40,
  numberOfDataPoints: 1600,
  latitudeOfFirstGridPoint: 44.7e6,
  longitudeOfFirstGridPoint: 329.3e6,
  LaD: 45e6,
  LoV: 310e6,
  Latin1: 45e6,
  Latin2: 45e6,
  Dx: 2e6,
  Dy: 2e6,
  scanningMode: 64,
  resolutionAndComponentFlags: 8,
};

const NODE_ORDERS = {
  "rows from north to south": {},
  "rows from south to north": {
    jScansPositively: 1,
    latitudeOfFirstGridPoint: 44e6,
    latitudeOfLastGridPoint: 46e6,
  },
  "columns from east to west": {
    iScansNegatively: 1,
    longitudeOfFirstGridPoint: 331e6,
    longitudeOfLastGridPoint: 329e6,
  },
  "negative longitudes": { longitudeOfFirstGridPoint: -31e6, longitudeOfLastGridPoint: -29e6 },
  "column-major values": { jPointsAreConsecutive: 1 },
};

const createStation = (lat, lon) => ({ ...NORTH_STATION, id: `${lat},${lon}`, lat, lon });

/** A temperature that identifies its node: 0 °C at the origin, +40 a degree north, +4 a degree east. */
const createGradient = (originLat, originLon) => (lat, lon) =>
  273.15 + 40 * (lat - originLat) + 4 * turnBetween(originLon, lon);

/** A gradient over 2° × 2°, centred on 50° S and `lon`. */
function encodeRegion(lon) {
  const grid = getGridKeys({ north: -49, south: -51, west: lon - 1, east: lon + 1 });
  return encodeFields({ TMP: createGradient(-50, lon) }, grid);
}

function encodeLambert(name, values) {
  return encodeMessage({ ...NOAA_FIELDS[name], ...LAMBERT_GRID, ...getRunKeys(RUN) }, values);
}

describe("grid geometry", REQUIRES_ECCODES, () => {
  const { importMessages, readSeries } = createImportFixture();

  async function sampleTemperatures(messages, stations) {
    await importMessages(messages, { stations });
    const series = await Promise.all(stations.map((station) => readSeries("temp_c", { station })));
    return series.flat();
  }

  for (const [name, keys] of Object.entries(NODE_ORDERS)) {
    test(`a grid with ${name} is sampled at the nearest node`, async () => {
      const messages = encodeFields({ TMP: createGradient(45, -30) }, keys);

      assert.deepEqual(await sampleTemperatures(messages, [createStation(45.3, -29.45)]), [12]);
    });
  }

  test("a regional grid crosses 0°", async () => {
    const stations = [createStation(-50, -0.3), createStation(-50, 0.45)];

    assert.deepEqual(await sampleTemperatures(encodeRegion(0), stations), [-1, 2]);
  });

  test("a regional grid crosses 180°", async () => {
    const stations = [createStation(-50, 179.7), createStation(-50, -179.55)];

    assert.deepEqual(await sampleTemperatures(encodeRegion(180), stations), [-1, 2]);
  });

  test("a regional grid has values on its edge and none beyond it", async () => {
    const onEdge = createStation(-50, 1);
    const beyond = [createStation(-50, 1.02), createStation(-50, -1.02), createStation(-48.98, 0)];

    const temperatures = await sampleTemperatures(encodeRegion(0), [onEdge, ...beyond]);
    assert.deepEqual(temperatures, [4, null, null, null]);
  });

  for (const west of [0, 180]) {
    test(`a global grid that starts at ${west}° wraps around`, async () => {
      const grid = getGridKeys({ north: 90, south: -90, west, east: west + 358 }, 2);
      const messages = encodeFields({ TMP: (_lat, lon) => 273.15 + Math.abs(lon) / 10 }, grid);
      const stations = [-0.4, -1.6, 179.6, 178.4].map((lon) => createStation(-50, lon));

      assert.deepEqual(await sampleTemperatures(messages, stations), [0, 0.2, 18, 17.8]);
    });
  }

  test("a Lambert grid has values inside it and none beyond it", async () => {
    const messages = [encodeLambert("TMP", (lat) => 238.15 + lat)];
    const stations = [NORTH_STATION, createStation(44.69, -30.71)];

    assert.deepEqual(await sampleTemperatures(messages, stations), [10, null]);
  });

  test("grid-relative winds are rotated to true north", async () => {
    await importMessages([encodeLambert("UGRD", 0), encodeLambert("VGRD", 10)]);

    // 20° east of the central meridian, grid north is 20° × sin 45° = 14° east of true north.
    assert.deepEqual(await readSeries("wind_deg"), [194]);
  });

  test("the finer of two overlapping grids is served", async () => {
    await importMessages([
      encodeFields({ HTSGW: 2 }, getGridKeys(GRID_BOUNDS, 0.125)),
      encodeFields({ HTSGW: 3 }, getGridKeys(GRID_BOUNDS, 0.25)),
    ]);

    assert.deepEqual(await readSeries("waveSig_m"), [2]);
  });
});
