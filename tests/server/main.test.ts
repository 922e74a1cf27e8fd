import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { once } from "node:events";
import { request } from "node:http";
import { forecastReplySchema } from "@/forecastSchema";
import { PRODUCTION_SERVER_ARGS, startServerProcess } from "../../dev/server/serverProcess";
import { createThrowawayDatabase } from "../../dev/throwawayDatabase";
import { FORECAST_PATH, SUGGESTION } from "./support/testApp";
import { waitUntil } from "./support/waitUntil";

const startServer = (environment) => startServerProcess(PRODUCTION_SERVER_ARGS, environment);

async function isAcceptingRequests(server) {
  const response = await fetch(`${server.url}/health`).catch(() => null);
  return response?.ok === true;
}

test("the server refuses to start without DATABASE_URL", async () => {
  await assert.rejects(startServer({ DATABASE_URL: "" }), /code 1: .*Set DATABASE_URL/);
});

test("the server reports why it cannot open the database", async () => {
  const { url, drop } = await createThrowawayDatabase();
  await drop();

  await assert.rejects(
    startServer({ DATABASE_URL: url }),
    /code 1: .*DATABASE_URL.*does not exist/,
  );
});

describe("a server on an unmigrated database, without ecCodes", () => {
  let database;
  let server;
  before(async () => {
    database = await createThrowawayDatabase();
    server = await startServer({
      DATABASE_URL: database.url,
      ECCODES_LIBRARY: "./missing-library.so",
    });
  });
  after(() => server.stop().then(database.drop));

  test("serves a forecast that says nothing is imported", async () => {
    const response = await fetch(server.url + FORECAST_PATH);

    const { sources } = forecastReplySchema.parse(await response.json());
    assert.equal(sources.weather.status, "not imported");
  });

  test("has no dev routes", async () => {
    assert.equal((await fetch(`${server.url}/dev/switches`)).status, 404);
  });
});

test("SIGTERM lets a request in progress finish before a clean exit", async (t) => {
  const database = await createThrowawayDatabase();
  const server = await startServer({ DATABASE_URL: database.url });
  t.after(() => server.stop().then(database.drop));
  // "100 Continue" confirms that the server has begun the request. Its body is withheld.
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const pendingRequest = request(`${server.url}/suggestions`, { method: "POST", headers });
  await once(pendingRequest, "continue");

  const exitCode = server.stop();
  await waitUntil(async () => !(await isAcceptingRequests(server)));
  const [response] = await once(pendingRequest.end(JSON.stringify(SUGGESTION)), "response");

  assert.equal(response.resume().statusCode, 201);
  assert.equal(await exitCode, 0);
});
