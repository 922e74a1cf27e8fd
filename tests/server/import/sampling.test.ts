import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createImportFixture,
  encodeFields,
  NORTH_STATION,
  REQUIRES_ECCODES,
  RUN,
  SOUTH_STATION,
  splitByCoast,
} from "../support/importFixture";

describe("sampling a station", REQUIRES_ECCODES, () => {
  const { importMessages, readForecast, readSeries } = createImportFixture();

  test("`hourly` is from a land node and `sea` from a sea node", async () => {
    await importMessages(encodeFields({ LAND: splitByCoast(0, 1), TCDC: splitByCoast(10, 90) }));

    const { hourly, sea } = await readForecast();
    assert.equal(hourly[0].cloud_pct, 90);
    assert.equal(sea[0].cloud_pct, 10);
  });

  test("water temperature skips sea nodes with ice", async () => {
    const isIced = (lon) => lon > -30.4;
    await importMessages(
      encodeFields({
        LAND: splitByCoast(0, 1),
        ICEC: (_lat, lon) => (isIced(lon) ? 0.8 : 0),
        TMP_SURFACE: (_lat, lon) => (isIced(lon) ? 250 : 274.15),
      }),
    );

    assert.deepEqual(await readSeries("waterTemp_c"), [1]);
  });

  test("when the nearest wave node is land, its sea neighbour is served with its distance", async () => {
    await importMessages(encodeFields({ HTSGW: splitByCoast(1.8, NaN) }));

    const { hourly, sources } = await readForecast();
    assert.equal(hourly[0].waveSig_m, 1.8);
    assert.deepEqual(sources.waves, {
      status: "ok",
      model: "NOAA GFS-Wave",
      sample: false,
      distance_km: 18.1,
      runs: [{ run: RUN, from: RUN, to: RUN }],
    });
  });

  test("a station with no sea within 50 km has the status 'no sea node'", async () => {
    await importMessages(encodeFields({ HTSGW: (lat) => (lat > 44.9 ? 1.8 : NaN) }));

    const { hourly, sources } = await readForecast({ station: SOUTH_STATION });
    assert.equal(hourly[0].waveSig_m, null);
    assert.equal(sources.waves.status, "no sea node");
  });

  test("a station 2 km beyond the grid has the status 'outside the grid'", async () => {
    const station = { ...NORTH_STATION, id: "outside", lat: 46.02 };
    await importMessages(encodeFields({ HTSGW: 1.8 }), { stations: [NORTH_STATION, station] });

    const { hourly, sources } = await readForecast({ station });
    assert.equal(hourly[0].waveSig_m, null);
    assert.equal(sources.waves.status, "outside the grid");
  });

  test("an empty database has the status 'not imported'", async () => {
    const { sources } = await readForecast();

    const statuses = Object.values(sources).map(({ status }) => status);
    assert.deepEqual(statuses, ["not imported", "not imported", "not imported"]);
  });
});
