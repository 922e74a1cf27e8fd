import assert from "node:assert/strict";
import { test } from "node:test";
import { firstDateOf, lastDateOf, monthOf } from "@/dates";
import { allStations } from "@/stations/catalogue";
import { searchStations } from "@/stations/search";
import { dayCoefficient, isAlmostTideless } from "@/tides/coefficient";
import { tidesReplySchema } from "@/tidesSchema";
import { calendarDay, MINUTE } from "@/time";
import { unitsFor } from "@/units";
import { stationTides } from "../../../server/tides/stationTides";
import { BREST, findGaugeStation } from "../support/stations";
import { createTestApp } from "../support/testApp";

const TIME_TOLERANCE = 10 * MINUTE;
const HEIGHT_TOLERANCE_M = 0.1;

const PENSACOLA = findGaugeStation("noaa/8729840");
const GOLDEN_GATE = findGaugeStation("noaa/9414290");
const [LANDSORT] = searchStations("Landsort Norra");
const { app } = await createTestApp();

async function fetchTides(station, from, to = from) {
  const response = await app.inject(`/stations/${station.id}/tides?from=${from}&to=${to}`);
  assert.equal(response.statusCode, 200, response.body);
  return tidesReplySchema.parse(response.json());
}

/** `expected.height_m` is optional. */
function assertEventNear(event, { type, time, height_m = event.height_m }) {
  const message = `Expected ${type} at ${time}, ${height_m} m; got ${JSON.stringify(event)}`;
  assert.equal(event.type, type, message);
  assert.ok(Math.abs(Date.parse(event.time) - Date.parse(time)) <= TIME_TOLERANCE, message);
  assert.ok(Math.abs(event.height_m - height_m) <= HEIGHT_TOLERANCE_M, message);
}

for (const [date, firstHigh, secondHigh] of [
  ["2027-03-28", "09:24+02:00", "21:38+02:00"],
  ["2027-10-31", "05:34+01:00", "17:55+01:00"],
]) {
  test(`Brest has the right highs on ${date}, when the clocks change`, async () => {
    const { tides } = await fetchTides(BREST, date);

    const highs = tides[0].events.filter(({ type }) => type === "HIGH");
    assert.equal(highs.length, 2);
    assertEventNear(highs[0], { type: "HIGH", time: `${date}T${firstHigh}` });
    assertEventNear(highs[1], { type: "HIGH", time: `${date}T${secondHigh}` });
  });

  test(`Brest's ${date} is the same alone and within its month`, async () => {
    const month = await fetchTides(BREST, firstDateOf(monthOf(date)), lastDateOf(monthOf(date)));

    const expected = month.tides.filter((day) => day.date === date);
    assert.deepEqual((await fetchTides(BREST, date)).tides, expected);
  });
}

test("Pensacola has a single event on 2027-01-10", async () => {
  const [{ events }] = (await fetchTides(PENSACOLA, "2027-01-10")).tides;

  assert.equal(events.length, 1);
  assertEventNear(events[0], { type: "LOW", time: "2027-01-10T10:43-06:00", height_m: -0.16 });
});

test("`before` and `after` are the events just outside the range", async () => {
  const { before, after } = await fetchTides(PENSACOLA, "2027-01-10");

  assert.deepEqual(before, (await fetchTides(PENSACOLA, "2027-01-09")).tides[0].events.at(-1));
  assertEventNear(after, { type: "HIGH", time: "2027-01-11T00:24-06:00" });
});

test("a day with a single event has a coefficient", async () => {
  assert.notEqual((await fetchTides(PENSACOLA, "2027-01-10")).tides[0].coefficient, null);
});

test("a day with no event still has `before` and `after` for its curve", () => {
  const gauge = { id: "ticon/crms4103-crms4103-usa-crms", name: "CRMS 4103", distance_km: 0 };

  const { tides, before, after } = stationTides(
    { ...PENSACOLA, gauge },
    "2027-01-26",
    "2027-01-26",
  );

  assert.deepEqual(tides[0].events, []);
  assert.notEqual(before.type, after.type);
});

test("Golden Gate's 2027-01-21 has a high of 2.16 m and a low below the datum", async () => {
  const [{ events }] = (await fetchTides(GOLDEN_GATE, "2027-01-21")).tides;

  const byHeight = events.toSorted((a, b) => a.height_m - b.height_m);
  assertEventNear(byHeight.at(-1), {
    type: "HIGH",
    time: "2027-01-21T09:40-08:00",
    height_m: 2.16,
  });
  assertEventNear(byHeight[0], { type: "LOW", time: "2027-01-21T16:40-08:00", height_m: -0.49 });
});

test("Golden Gate's extremes on 2027-01-21 convert to 7.1 ft and −1.6 ft", async () => {
  const [{ events }] = (await fetchTides(GOLDEN_GATE, "2027-01-21")).tides;

  const heights = events.map(({ height_m }) => height_m);
  const { tideHeight } = unitsFor({ heightUnit: "ft" });
  assert.equal(tideHeight.text(Math.max(...heights)), "7.1 ft");
  assert.equal(tideHeight.text(Math.min(...heights)), "−1.6 ft");
});

test("Landsort Norra is almost tideless, so it has no coefficient", async () => {
  const { meanSpringRange_m, tides } = await fetchTides(LANDSORT, "2027-01-01", "2027-01-31");

  assert.ok(isAlmostTideless(meanSpringRange_m));
  assert.deepEqual(new Set(tides.map(({ coefficient }) => coefficient)), new Set([null]));
});

test("an authority's datum is named in words", async () => {
  assert.equal((await fetchTides(GOLDEN_GATE, "2027-01-07")).datum, "mean lower low water");
});

test("a computed datum is marked as computed", async () => {
  assert.equal(
    (await fetchTides(BREST, "2027-01-07")).datum,
    "lowest astronomical tide (computed)",
  );
});

test("the harmonic constants are credited", async () => {
  assert.match((await fetchTides(BREST, "2027-01-07")).attribution, /TICON-4.*CC BY/);
});

test("a place's reply names the distant gauge that it uses", async () => {
  const station = allStations().find(({ gauge }) => gauge?.distance_km > 10);

  assert.deepEqual((await fetchTides(station, "2027-01-07")).gauge, station.gauge);
});

test("a place with no gauge gets nulls and no days", async () => {
  const station = allStations().find(({ gauge }) => gauge === null);

  assert.deepEqual(await fetchTides(station, "2027-01-07"), {
    gauge: null,
    meanSpringRange_m: null,
    datum: null,
    attribution: null,
    before: null,
    after: null,
    tides: [],
  });
});

test("over 400 days, the served coefficients follow from the served events", async () => {
  const reply = await fetchTides(BREST, "2027-01-01", "2028-02-04");

  const events = [reply.before, ...reply.tides.flatMap((day) => day.events), reply.after];
  const turns = events.map((event) => ({ ...event, time: Date.parse(event.time) }));
  assert.equal(reply.tides.length, 400);
  for (const { date, coefficient } of reply.tides) {
    const day = calendarDay(date, BREST.timezone);
    assert.equal(coefficient, dayCoefficient(turns, day, reply.meanSpringRange_m), date);
  }
});

test("the process's time zone does not affect the tides", (t) => {
  t.after(() => delete process.env.TZ);
  const [inUtc, inTokyo, inLosAngeles] = ["UTC", "Asia/Tokyo", "America/Los_Angeles"].map(
    (zone) => {
      process.env.TZ = zone;
      return stationTides(BREST, "2027-01-07", "2027-01-07");
    },
  );

  assert.deepEqual(inTokyo, inUtc);
  assert.deepEqual(inLosAngeles, inUtc);
});
