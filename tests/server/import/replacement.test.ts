import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "kysely";
import { HOUR, toIso } from "@/time";
import { getGridKeys, getRunKeys, getWindowKeys } from "../../../dev/grib/keys";
import {
  createImportFixture,
  encodeFields,
  GRID_BOUNDS,
  REQUIRES_ECCODES,
  RUN,
  SOUTH_STATION,
} from "../support/importFixture";

const THREE_DAYS_OF_STEPS = Array.from({ length: 13 }, (_, index) => index * 6);

const getRunTime = (runHour) => Date.parse(RUN) + runHour * HOUR;
const getOutcomes = ({ batches }) => batches.map(({ outcome }) => outcome);
const maskSouth = (value) => (lat) => (lat > 44.9 ? value : NaN);

/** The same values at each of `steps`, for the run that starts `runHour` hours after RUN. */
function encodeRun(runHour, steps, values, keys = {}) {
  const runKeys = getRunKeys(toIso(getRunTime(runHour)));
  return steps.map((forecastTime) => encodeFields(values, { ...runKeys, forecastTime, ...keys }));
}

const encodeDailyRuns = (days) =>
  days.map((day) => encodeRun(day * 24, THREE_DAYS_OF_STEPS, { TCDC: day }));

describe("importing over stored data", REQUIRES_ECCODES, () => {
  const { context, importMessages, readForecast, readSeries } = createImportFixture();

  async function measureStorage() {
    const query = sql`select count(*), sum(length(samples)) from model_series`;
    return (await query.execute(context.database.db)).rows;
  }

  test("a newer run replaces the older from its first hour", async () => {
    await importMessages(encodeRun(0, [0, 3, 6], { TCDC: 10 }));
    await importMessages(encodeRun(2, [0, 3, 6], { TCDC: 20 }));

    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 4 }), [10, 10, 20, 20]);
  });

  test("repeating an import changes nothing", async () => {
    const messages = [encodeRun(0, [0, 3], { TCDC: 10 }), encodeRun(2, [0, 3], { TCDC: 20 })];
    await importMessages(messages);
    const expected = await readForecast({ hourCount: 6 });

    const summary = await importMessages(messages);

    assert.deepEqual(getOutcomes(summary), ["already stored", "already stored"]);
    assert.deepEqual(await readForecast({ hourCount: 6 }), expected);
  });

  test("an older run does not replace a newer one", async () => {
    await importMessages(encodeRun(6, [0, 3], { TCDC: 20 }));
    const expected = await readForecast({ hourCount: 12 });

    const summary = await importMessages(encodeRun(0, [6, 7, 8, 9], { TCDC: 10 }));

    assert.deepEqual(getOutcomes(summary), ["superseded"]);
    assert.deepEqual(await readForecast({ hourCount: 12 }), expected);
  });

  test("concurrent imports give the same result as sequential ones", async () => {
    const older = encodeRun(0, [0, 3], { TCDC: 10 });
    const newer = encodeRun(2, [0, 3], { TCDC: 20 });

    const summaries = await Promise.all([newer, older, newer].map((run) => importMessages(run)));

    assert.deepEqual(summaries.flatMap(getOutcomes).sort(), ["already stored", "stored", "stored"]);
    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 4 }), [10, 10, 20, 20]);
  });

  test("a regional run replaces only the stations in its grid", async () => {
    const northernGrid = getGridKeys({ ...GRID_BOUNDS, south: 44.75 });
    await importMessages(encodeRun(0, [1], { TCDC: 10 }));
    await importMessages(encodeRun(1, [0], { TCDC: 20 }, northernGrid));

    assert.deepEqual(await readSeries("cloud_pct", { firstHour: 1 }), [20]);
    assert.deepEqual(await readSeries("cloud_pct", { firstHour: 1, station: SOUTH_STATION }), [10]);
  });

  test("a partial run replaces only its own fields and hours", async () => {
    await importMessages(encodeRun(0, [0, 1, 2], { TCDC: 10, VIS: 5000 }));
    await importMessages(encodeRun(1, [0], { TCDC: 20 }));

    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 3 }), [10, 20, 10]);
    assert.deepEqual(await readSeries("vis_km", { hourCount: 3 }), [5, 5, 5]);
  });

  test("wind components from different runs are never combined", async () => {
    await importMessages([
      encodeRun(0, [1], { UGRD: 5, VGRD: 0 }),
      encodeRun(1, [0], { UGRD: 20 }),
    ]);

    assert.deepEqual(await readSeries("wind_kph", { firstHour: 1 }), [18]);
  });

  test("a newer wave height also replaces the older run's swells", async () => {
    await importMessages([
      encodeRun(0, [0, 1], { HTSGW: 1, SWELL1: 1, SWPER1: 10, SWDIR1: 270 }),
      encodeRun(1, [0], { HTSGW: 3 }),
    ]);

    assert.deepEqual(await readSeries("waveSig_m", { hourCount: 2 }), [1, 3]);
    assert.deepEqual(await readSeries("swell_m", { hourCount: 2 }), [1, null]);
  });

  test("a newer run's masked nodes replace nothing", async () => {
    await importMessages([
      encodeRun(0, [1], { HTSGW: 1, PMTF: 9 }),
      encodeRun(1, [0], { HTSGW: maskSouth(3), PMTF: maskSouth(35.4) }),
    ]);

    const { hourly } = await readForecast({ station: SOUTH_STATION, firstHour: 1 });
    assert.equal(hourly[0].waveSig_m, 1);
    assert.equal(hourly[0].aqi, 50);
  });

  test("steps of one run are interpolated across separate imports, in any order", async () => {
    await importMessages(encodeRun(0, [3], { TCDC: 40 }));
    await importMessages(encodeRun(0, [0], { TCDC: 10 }));

    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 4 }), [10, 20, 30, 40]);
  });

  test("rain totals of one run are differenced across separate imports", async () => {
    await importMessages(encodeFields({ APCP: 13 }, getWindowKeys("total", 0, 12)));
    await importMessages(encodeFields({ APCP: 10 }, getWindowKeys("total", 0, 9)));

    const rain = await readSeries("precip_mm", { firstHour: 9, hourCount: 4 });
    assert.deepEqual(rain, [null, 1, 1, 1]);
  });

  test("a corrected file replaces the same step of the same run", async () => {
    await importMessages(encodeRun(0, [0, 1], { TCDC: 10 }));
    await importMessages(encodeRun(0, [1], { TCDC: 70 }));

    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 2 }), [10, 70]);
  });

  test("older hours are kept from the start of the station's day before its newest run", async () => {
    await importMessages(THREE_DAYS_OF_STEPS.map((step) => encodeRun(0, [step], { TCDC: step })));
    await importMessages(encodeRun(48, [0], { TCDC: 100 }));

    // Yesterday starts at hour 24 in UTC, and at hour 15 in Tokyo.
    const inUtc = await readSeries("cloud_pct", { firstHour: 23, hourCount: 2 });
    const inTokyo = await readSeries("cloud_pct", {
      station: SOUTH_STATION,
      firstHour: 14,
      hourCount: 2,
    });
    assert.deepEqual(inUtc, [null, 24]);
    assert.deepEqual(inTokyo, [null, 15]);
  });

  test("storage stops growing after the first days", async () => {
    await importMessages(encodeDailyRuns([0, 1, 2]));
    const expected = await measureStorage();

    await importMessages(encodeDailyRuns([3, 4, 5]));

    assert.deepEqual(await measureStorage(), expected);
  });

  test("the store reports each model's newest run", async () => {
    await importMessages([
      encodeRun(0, [0], { TCDC: 10, HTSGW: 1 }),
      encodeRun(6, [0], { TCDC: 20 }),
    ]);

    assert.deepEqual(await context.store.newestRuns(), [
      { kind: "weather", model: "NOAA GFS", run: getRunTime(6) },
      { kind: "waves", model: "NOAA GFS-Wave", run: getRunTime(0) },
    ]);
  });
});
