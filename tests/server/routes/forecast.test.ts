import assert from "node:assert/strict";
import { test } from "node:test";
import { datesFromTo } from "@/dates";
import { forecastReplySchema } from "@/forecastSchema";
import { DAY, HOUR, MINUTE } from "@/time";
import { BREST } from "../support/stations";
import { createTestApp, FORECAST_PATH } from "../support/testApp";

const getDates = (days) => days.map(({ date }) => date);

async function fetchForecast(app, query = "") {
  const response = await app.inject(FORECAST_PATH + query);
  assert.equal(response.statusCode, 200, response.body);
  return forecastReplySchema.parse(response.json());
}

test("a forecast runs from yesterday to the end of the seventh day ahead", async () => {
  const { app } = await createTestApp();

  const { hourly, sea, astro } = await fetchForecast(app, "?days=7");

  assert.equal(hourly[0].time, "2027-01-05T23:00:00Z");
  assert.equal(hourly.length, 9 * 24);
  assert.equal(sea.length, 9 * 24);
  assert.deepEqual(getDates(astro), datesFromTo("2027-01-06", "2027-01-14"));
});

test("a forecast's tides equal those of /tides", async () => {
  const { app } = await createTestApp();
  const expected = await app.inject(`/stations/${BREST.id}/tides?from=2027-01-06&to=2027-01-14`);

  assert.deepEqual((await fetchForecast(app)).tides, expected.json().tides);
});

test("`from` and `days` select the range", async () => {
  const { app } = await createTestApp();

  const { tides } = await fetchForecast(app, "?from=2027-05-10&days=1");

  assert.deepEqual(getDates(tides), ["2027-05-09", "2027-05-10", "2027-05-11"]);
});

test("the day on which summer time starts has 23 hours", async () => {
  const { app } = await createTestApp();

  const { hourly } = await fetchForecast(app, "?from=2027-03-28&days=1");

  assert.equal(hourly.length, 24 + 23 + 24);
});

test("`from` defaults to today in the station's time zone", async () => {
  const { app, clock } = await createTestApp();

  clock.time = Date.parse("2027-01-07T23:59:00+01:00");
  assert.equal((await fetchForecast(app)).astro[1].date, "2027-01-07");
  clock.time += MINUTE;
  assert.equal((await fetchForecast(app)).astro[1].date, "2027-01-08");
});

test("concurrent and repeated requests share one read", async (t) => {
  const { app, models } = await createTestApp();
  const read = t.mock.method(models, "read");

  await Promise.all([fetchForecast(app), fetchForecast(app)]);
  await fetchForecast(app);

  assert.equal(read.mock.callCount(), 1);
});

test("a failed read is not cached", async (t) => {
  const { app, models } = await createTestApp();
  t.mock.method(models, "read", () => Promise.reject(new Error("timeout")), { times: 1 });

  assert.equal((await app.inject(FORECAST_PATH)).statusCode, 503);
  assert.equal((await app.inject(FORECAST_PATH)).statusCode, 200);
});

test("new model data gets a later fetchedAt within the same second", async () => {
  const { app, switches } = await createTestApp();
  assert.equal((await fetchForecast(app)).fetchedAt, "2027-01-07T12:00:00Z");

  switches.weather = "storm";

  assert.equal((await fetchForecast(app)).fetchedAt, "2027-01-07T12:00:01Z");
});

test("fetchedAt does not decrease when the clock is set back", async () => {
  const { app, clock } = await createTestApp();
  const first = await fetchForecast(app);

  clock.time -= DAY;

  assert.ok((await fetchForecast(app)).fetchedAt >= first.fetchedAt);
});

test("fetchedAt advances each hour while the model data is unchanged", async (t) => {
  const { app, clock, models } = await createTestApp();
  const stored = await models.read(BREST, { start: clock.time, end: clock.time + HOUR });
  t.mock.method(models, "read", async () => stored);
  t.mock.method(models, "revision", async () => stored.revision);
  await fetchForecast(app);

  clock.time += HOUR;

  assert.equal((await fetchForecast(app)).fetchedAt, "2027-01-07T13:00:00Z");
});
