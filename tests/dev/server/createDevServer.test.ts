import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createDevServer } from "../../../dev/server/createDevServer";
import { SWITCHES_OFF, SWITCHES_PATH } from "../../../dev/switches";
import { FORECAST_PATH, postSuggestion, TIDES_PATH } from "../../server/support/testApp";

const { app, switches } = await createDevServer();
const baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });

const patchSwitches = (payload) => app.inject({ method: "PATCH", url: SWITCHES_PATH, payload });

beforeEach(() => patchSwitches({ ...SWITCHES_OFF, clock: "2027-01-07T12:00:00Z" }));
after(() => app.close());

test("PATCH changes a switch", async () => {
  await patchSwitches({ weather: "storm" });

  assert.equal((await app.inject(SWITCHES_PATH)).json().weather, "storm");
});

test("CORS allows PATCH from the app's origin", async () => {
  const headers = { origin: "http://localhost:8081", "access-control-request-method": "PATCH" };

  const response = await app.inject({ method: "OPTIONS", url: SWITCHES_PATH, headers });

  assert.match(response.headers["access-control-allow-methods"], /PATCH/);
});

test("the form at /dev shows the current switches", async () => {
  switches.weather = "storm";

  assert.match((await app.inject("/dev")).body, /<option selected>storm/);
});

for (const invalidChange of [{ failing: "a bit" }, { ofline: true }]) {
  test(`a PATCH that includes ${JSON.stringify(invalidChange)} changes nothing`, async () => {
    const response = await patchSwitches({ offline: true, ...invalidChange });

    assert.equal(response.statusCode, 400);
    assert.equal(switches.offline, false);
  });
}

for (const [change, expected] of [
  [{ failing: "nothing" }, { forecast: 200, tides: 200, suggestions: 201 }],
  [{ failing: "forecast" }, { forecast: 500, tides: 200, suggestions: 201 }],
  [{ failing: "tides" }, { forecast: 200, tides: 500, suggestions: 201 }],
  [{ failing: "everything" }, { forecast: 500, tides: 500, suggestions: 500 }],
  [{ refuseSuggestions: true }, { forecast: 200, tides: 200, suggestions: 503 }],
]) {
  test(`${JSON.stringify(change)} fails only the calls that it names`, async () => {
    await patchSwitches(change);

    const statusCodes = {
      forecast: (await app.inject(FORECAST_PATH)).statusCode,
      tides: (await app.inject(TIDES_PATH)).statusCode,
      suggestions: (await postSuggestion(app)).statusCode,
    };
    assert.deepEqual(statusCodes, expected);
  });
}

test("`offline` drops API connections", async () => {
  switches.offline = true;

  await assert.rejects(fetch(baseUrl + TIDES_PATH), /fetch failed/);
});

test("the switches stay reachable while `offline` is set", async () => {
  switches.offline = true;

  assert.equal((await fetch(baseUrl + SWITCHES_PATH)).status, 200);
});

test("`delay_ms` delays the response", async () => {
  switches.delay_ms = 60_000;

  const signal = AbortSignal.timeout(200);
  await assert.rejects(fetch(`${baseUrl}/health`, { signal }), { name: "TimeoutError" });
});

test("`clock` sets the forecast's today", async () => {
  switches.clock = "2027-06-21T08:00:00Z";

  assert.equal((await app.inject(FORECAST_PATH)).json().astro[1].date, "2027-06-21");
});

test("generated weather is marked as sample data", async () => {
  assert.equal((await app.inject(FORECAST_PATH)).json().sources.weather.sample, true);
});
