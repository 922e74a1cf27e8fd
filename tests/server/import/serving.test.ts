import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { Client } from "pg";
import { createDevServer } from "../../../dev/server/createDevServer";
import {
  BRITTANY_GRID,
  createImportFixture,
  encodeFields,
  REQUIRES_ECCODES,
  RUN,
} from "../support/importFixture";
import { BREST } from "../support/stations";
import { createTestApp, FORECAST_PATH } from "../support/testApp";

async function fetchForecast(app) {
  return (await app.inject(`${FORECAST_PATH}?from=2024-03-10&days=1`)).json();
}

async function fetchCloud(app) {
  const { hourly } = await fetchForecast(app);
  return hourly.find(({ time }) => time === RUN).cloud_pct;
}

describe("serving imported data", REQUIRES_ECCODES, () => {
  const { context, importMessages } = createImportFixture();
  const importCloud = (percent) =>
    importMessages(encodeFields({ TCDC: percent }, BRITTANY_GRID), { stations: [BREST] });
  const createApi = async () => (await createTestApp({ models: context.store })).app;

  test("every server instance replaces its cached forecast after an import", async () => {
    const apps = [await createApi(), await createApi()];
    await importCloud(10);
    assert.deepEqual(await Promise.all(apps.map(fetchCloud)), [10, 10]);

    await importCloud(90);

    assert.deepEqual(await Promise.all(apps.map(fetchCloud)), [90, 90]);
  });

  test("a forecast takes one database query, cached or not", async (t) => {
    await importCloud(10);
    const app = await createApi();
    const query = t.mock.method(Client.prototype, "query");

    await fetchForecast(app);
    assert.equal(query.mock.callCount(), 1);
    await fetchForecast(app);
    assert.equal(query.mock.callCount(), 2);
  });

  test("the dev server serves sample data only until the first import", async (t) => {
    const { app } = await createDevServer({ databaseUrl: context.database.url });
    t.after(() => app.close());
    assert.equal((await fetchForecast(app)).sources.weather.model, "Sample data");

    await importCloud(10);

    assert.equal((await fetchForecast(app)).sources.weather.model, "NOAA GFS");
  });
});
