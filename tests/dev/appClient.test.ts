import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { createHttpApi } from "@/device/httpApi";
import { packForecast, unpackForecast } from "@/forecast/cache/forecastColumns";
import { packTideMonth, unpackTurns } from "@/forecast/cache/tideColumns";
import { allStations } from "@/stations/catalogue";
import { createDevServer } from "../../dev/server/createDevServer";
import { SWITCHES_OFF } from "../../dev/switches";

const { app, switches } = await createDevServer();
const api = createHttpApi(await app.listen({ host: "127.0.0.1", port: 0 }));
const { id } = allStations().find(({ meanSpringRange_m }) => meanSpringRange_m > 2);
const withEpochTime = (row) => ({ ...row, time: Date.parse(row.time) });

beforeEach(() => Object.assign(switches, SWITCHES_OFF, { clock: "2027-03-25T12:00:00Z" }));
after(() => app.close());

test("the server's forecast passes through the app's client and columns unchanged", async () => {
  const reply = await api.forecasts.forecast(id);
  assert.deepEqual(unpackForecast(packForecast(reply)), {
    hourly: reply.hourly.map(withEpochTime),
    sea: reply.sea.map(withEpochTime),
    sources: reply.sources,
  });
});

test("a month cut from thirteen is the same as that month fetched alone", async () => {
  const fromYear = packTideMonth(
    await api.forecasts.tides(id, "2027-03-01", "2028-03-31"),
    "2027-10",
  );
  const alone = packTideMonth(await api.forecasts.tides(id, "2027-10-01", "2027-10-31"), "2027-10");
  assert.deepEqual(fromYear, alone);
  assert.ok(unpackTurns(alone).length > 50);
});

test("a suggestion is sent, and a refusal gives the server's reason", async () => {
  const suggestion = { id: randomUUID(), category: "data", createdAt: switches.clock };
  await api.suggestions.send({ ...suggestion, text: "Please add my beach." });
  await assert.rejects(api.suggestions.send({ ...suggestion, text: "Short" }), /at least 10/);
});

test("a dropped connection gives a readable error", async () => {
  switches.offline = true;
  await assert.rejects(api.forecasts.forecast(id), /could not be reached/);
});
