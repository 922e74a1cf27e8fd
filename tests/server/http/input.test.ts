import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { addDays, daysBetween } from "@/dates";
import { forecastReplySchema } from "@/forecastSchema";
import { stationAt, stationCount } from "@/stations/catalogue";
import { tidesReplySchema } from "@/tidesSchema";
import { BREST } from "../support/stations";
import { createTestApp, FORECAST_PATH } from "../support/testApp";

const SEED = 2027;
const { app, models, readLog } = await createTestApp();

for (const [path, expectedStatus, expectedMessage] of [
  ["no-such-station/forecast", 404, /no station .*"no-such-station"/],
  [`${BREST.id}%00/forecast`, 404, /no station/],
  ["constructor/tides?from=2027-01-01&to=2027-01-02", 404, /no station/],
  [`${"x".repeat(300)}/forecast`, 404, /no station/],
  ["brest%zz/forecast", 400, /percent-encoding/],
  [`${BREST.id}/moon`, 404, /no GET call/],
  [`${BREST.id}/tides`, 400, /^from: .*YYYY-MM-DD/],
  [`${BREST.id}/tides?from=01/02/2027&to=2027-03-01`, 400, /^from: .*YYYY-MM-DD/],
  [`${BREST.id}/tides?from=2027-02-01&to=2027-02-30`, 400, /^to: .*real date/],
  [`${BREST.id}/tides?from=2027-01-01&from=2027-01-02&to=2027-01-03`, 400, /^from: /],
  [`${BREST.id}/tides?from=2027-02-02&to=2027-02-01`, 400, /^to: .*not before/],
  [`${BREST.id}/tides?from=2027-01-01&to=2028-02-05`, 400, /at most 400 days/],
  [`${BREST.id}/tides?from=1999-12-31&to=2000-01-01`, 400, /^from: .*2000 to 2050/],
  [`${BREST.id}/tides?from=2050-12-31&to=2051-01-01`, 400, /^to: .*2000 to 2050/],
  [`${BREST.id}/forecast?from=tomorrow`, 400, /^from: /],
  [`${BREST.id}/forecast?days=0`, 400, /^days: .*1 to 7/],
  [`${BREST.id}/forecast?days=8`, 400, /^days: .*1 to 7/],
  [`${BREST.id}/forecast?days=1.5`, 400, /^days: .*1 to 7/],
  [`${BREST.id}/forecast?days=`, 400, /^days: .*1 to 7/],
  [`${BREST.id}/forecast?days=week`, 400, /^days: .*1 to 7/],
]) {
  test(`/stations/${path.slice(0, 70)} gets ${expectedStatus} with the cause`, async () => {
    const response = await app.inject(`/stations/${path}`);

    assert.equal(response.statusCode, expectedStatus);
    assert.match(response.json().message, expectedMessage);
  });
}

test("no station id or query causes a 500", async () => {
  const anyString = fc.string({ unit: "binary" });
  const dateLike = fc.stringMatching(/^(19|20|99)\d\d-[01]\d-[0-3]\d$/);
  const parameter = fc.oneof(anyString, dateLike, fc.double().map(String));
  const property = fc.asyncProperty(
    fc.oneof(fc.constant(BREST.id), anyString.map(encodeURIComponent)),
    fc.constantFrom("tides", "forecast"),
    fc.record({ from: parameter, to: parameter, days: parameter }, { requiredKeys: [] }),
    async (id, route, query) => {
      const response = await app.inject(`/stations/${id}/${route}?${new URLSearchParams(query)}`);
      assert.ok([200, 400, 404].includes(response.statusCode), response.body);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 500 });
});

const anyStationId = fc.noBias(fc.nat(stationCount() - 1)).map((index) => stationAt(index).id);
const anyAllowedDate = fc
  .nat(daysBetween("2000-01-01", "2050-12-31"))
  .map((dayCount) => addDays("2000-01-01", dayCount));

test("/tides matches the app's schema for any station and allowed date", async () => {
  const property = fc.asyncProperty(anyStationId, anyAllowedDate, async (id, date) => {
    const response = await app.inject(`/stations/${id}/tides?from=${date}&to=${date}`);
    assert.ifError(tidesReplySchema.safeParse(response.json()).error);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test("/forecast matches the app's schema for any station and allowed date", async () => {
  const property = fc.asyncProperty(anyStationId, anyAllowedDate, async (id, date) => {
    const response = await app.inject(`/stations/${id}/forecast?from=${date}&days=1`);
    assert.ifError(forecastReplySchema.safeParse(response.json()).error);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test("an unexpected error goes to the log and not to the client", async (t) => {
  t.mock.method(models, "read", async () => null);

  const response = await app.inject(`${FORECAST_PATH}?from=2031-05-05`);

  assert.equal(response.statusCode, 500);
  assert.deepEqual(response.json(), { message: "Something went wrong on the server." });
  assert.match(readLog(), /TypeError/);
});
