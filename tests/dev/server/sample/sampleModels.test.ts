import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { forecastReplySchema } from "@/forecastSchema";
import { angleBetween } from "@/geometry";
import { mean } from "@/numbers";
import { DAY, HOUR, spanOfDates } from "@/time";
import { createSampleModels } from "../../../../dev/server/sample/sampleModels";
import { SWITCHES_OFF, switchesSchema } from "../../../../dev/switches";

const NOW = Date.parse("2027-01-07T08:40:00Z");
const WEEK = spanOfDates("2027-01-06", "2027-01-14", "Europe/Paris");
const CAPBRETON = { lat: 43.64, lon: -1.43, seawardBearing_deg: 285 };
const modelPart = forecastReplySchema.pick({ hourly: true, sea: true, sources: true });

function read(weather, station = CAPBRETON, span = WEEK) {
  const switches = { ...SWITCHES_OFF, weather };
  return createSampleModels({ now: () => NOW, switches }).read(station, span);
}

const hourAt = (forecast, time) => forecast.hourly.find((point) => point.time === time);

test("every setting of the switch answers in the API's shape, for every hour", async () => {
  for (const weather of switchesSchema.shape.weather.options) {
    const { hourly, sea } = modelPart.parse(await read(weather));
    assert.deepEqual([hourly.length, sea.length], [216, 216]);
  }
});

test("varied weather is complete and physically consistent on any coast", async () => {
  const stations = fc.record({
    lat: fc.integer({ min: -78, max: 82 }),
    lon: fc.integer({ min: -180, max: 180 }),
    seawardBearing_deg: fc.integer({ min: 0, max: 359 }),
  });
  const property = fc.asyncProperty(stations, async (station) => {
    const { hourly, sea } = await read("varied", station);
    hourly.forEach(({ windSea, ...point }, index) => {
      assert.ok(!Object.values(point).includes(null));
      const parts = [...point.swells, windSea].map((train) => train?.height_m ?? 0);
      assert.ok(Math.abs(Math.hypot(...parts) - point.waveSig_m) < 0.1);
      assert.ok(angleBetween(point.swellDir_deg, station.seawardBearing_deg) < 90);
      assert.ok(point.dew_c <= point.temp_c && point.gust_kph > point.wind_kph);
      assert.ok(sea[index].wind_kph >= point.wind_kph);
    });
  });
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

test("an hour reads the same from any span", async () => {
  const later = await read("varied", CAPBRETON, { ...WEEK, start: WEEK.start + 2 * DAY });
  assert.deepEqual(later.hourly, (await read("varied")).hourly.slice(48));
});

test("January is cold in the north, mild in the south and hot on the equator", async () => {
  const warmth = async (lat) =>
    mean((await read("varied", { ...CAPBRETON, lat })).hourly.map((point) => point.temp_c));
  const [north, south, equator] = await Promise.all([50, -50, 0].map(warmth));
  assert.ok(north + 5 < south && south + 3 < equator);
});

test("each sea state is what its switch says", async () => {
  const always = async (weather, holds) => assert.ok((await read(weather)).hourly.every(holds));
  await always("flat", (point) => point.swell_m === 0 && point.waveSig_m < 0.1);
  await always("wind sea only", (point) => point.swell_m === 0 && point.windSea.height_m > 0.9);
  await always("storm", (point) => point.wind_kph >= 62 && point.windSea.height_m > point.swell_m);
  await always("swell heading away", (point) => angleBetween(point.swellDir_deg, 285) > 135);
  await always("no sea node", (point) => point.waveSig_m === null && point.temp_c !== null);
  await always("not imported", (point) => point.waveSig_m === null && point.temp_c === null);
});

test("falling pressure goes from 1012 to 1009 hPa in the three hours to the present", async () => {
  const forecast = await read("falling pressure");
  assert.equal(hourAt(forecast, "2027-01-07T05:00:00Z").pressure_hpa, 1012);
  assert.equal(hourAt(forecast, "2027-01-07T08:00:00Z").pressure_hpa, 1009);
});

test("an old run is three days old and its hours end early", async () => {
  const forecast = await read("old run");
  assert.deepEqual(forecast.sources.waves.runs, [
    { run: "2027-01-04T06:00:00Z", from: "2027-01-05T23:00:00Z", to: "2027-01-12T06:00:00Z" },
  ]);
  assert.notEqual(hourAt(forecast, "2027-01-12T06:00:00Z").swell_m, null);
  assert.equal(hourAt(forecast, "2027-01-12T07:00:00Z").swell_m, null);
});

test("the revision follows the live switch and the hour", async () => {
  let now = NOW;
  const switches = { ...SWITCHES_OFF };
  const models = createSampleModels({ now: () => now, switches });
  const revisions = [await models.revision(), (await models.read(CAPBRETON, WEEK)).revision];
  now += HOUR;
  revisions.push(await models.revision());
  switches.weather = "not imported";
  revisions.push(await models.revision());
  assert.equal(revisions[0], revisions[1]);
  assert.equal(new Set(revisions).size, 3);
  assert.deepEqual(await models.newestRuns(), []);
});
