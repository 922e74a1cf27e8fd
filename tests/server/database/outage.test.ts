import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openDatabase } from "../../../server/database/database";
import { createModelStore } from "../../../server/models/modelStore";
import { createInbox } from "../../../server/suggestions/inbox";
import { startDatabaseProxy } from "../support/databaseProxy";
import { createTestApp, FORECAST_PATH, postSuggestion, TIDES_PATH } from "../support/testApp";
import { openTestDatabase } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";

const database = await openTestDatabase();
after(database.close);

const getForecastStatus = async (app) => (await app.inject(FORECAST_PATH)).statusCode;
const waitForForecast = (app) => waitUntil(async () => (await getForecastStatus(app)) === 200);

/** An API that reaches PostgreSQL through a proxy, with one forecast already cached. */
async function createProxiedApp(t, queryTimeout) {
  const proxy = await startDatabaseProxy(database.url);
  const db = openDatabase(proxy.url, queryTimeout);
  t.after(() => {
    proxy.close();
    return db.destroy();
  });
  const { app } = await createTestApp({ models: createModelStore(db), inbox: createInbox(db) });
  await waitForForecast(app);
  return { app, proxy };
}

test("during an outage /forecast answers 503, even if it is cached", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  proxy.startOutage();

  const response = await app.inject(FORECAST_PATH);

  assert.equal(response.statusCode, 503);
  assert.match(response.json().message, /database is not available/);
});

test("during an outage /suggestions answers 503", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  proxy.startOutage();

  assert.equal((await postSuggestion(app)).statusCode, 503);
});

test("during an outage /tides still answers", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  proxy.startOutage();

  assert.equal((await app.inject(TIDES_PATH)).statusCode, 200);
});

test("during an outage /health answers 200 and reports the database as down", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  proxy.startOutage();

  const response = await app.inject("/health");

  assert.equal(response.statusCode, 200);
  assert.deepEqual(response.json(), { database: "down", models: [] });
});

test("/forecast recovers after an outage without a restart", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  proxy.startOutage();
  assert.equal(await getForecastStatus(app), 503);

  proxy.endOutage();

  assert.equal(await getForecastStatus(app), 200);
});

test("a connection that stops answering is replaced after its query times out", async (t) => {
  const { app, proxy } = await createProxiedApp(t, 500);

  proxy.stallConnections();

  assert.equal(await getForecastStatus(app), 503);
  await waitForForecast(app);
});
