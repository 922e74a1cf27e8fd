import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { getFieldKeys, getWindowKeys } from "../../../dev/grib/keys";
import { summaryText } from "../../../server/import/summary";
import {
  createImportFixture,
  encodeFields,
  REQUIRES_ECCODES,
  splitByCoast,
} from "../support/importFixture";

const ECMWF_CENTRE = 98;
const DWD_CENTRE = 78;
/** Decoding a field with this value would reject the import. */
const IMPOSSIBLE_VALUE = -1e6;

const maskLand = (seaValue) => splitByCoast(seaValue, NaN);
const ALL_INSTANT_FIELDS = {
  LAND: splitByCoast(0, 1),
  ICEC: 0,
  TMP_SURFACE: splitByCoast(286.35, 300),
  TMP: 278.15,
  DPT: 275.15,
  RH: 81,
  UGRD: 5,
  VGRD: 0,
  GUST: 10,
  PRMSL: 101_320,
  TCDC: 40,
  VIS: 24_100,
  HTSGW: maskLand(2.5),
  WVHGT: maskLand(0.8),
  WVPER: maskLand(4),
  WVDIR: maskLand(265),
  SWELL1: maskLand(1.6),
  SWPER1: maskLand(8),
  SWDIR1: maskLand(300),
  SWELL2: maskLand(1.4),
  SWPER2: maskLand(15),
  SWDIR2: maskLand(250),
  SWELL3: NaN,
  SWPER3: NaN,
  SWDIR3: NaN,
  PMTF: 20,
};

describe("field identification", REQUIRES_ECCODES, () => {
  const { writeMessages, importPaths, importMessages, readForecast, readSeries } =
    createImportFixture();

  test("NOAA's fields fill every HourlyPoint field", async () => {
    await importMessages([
      encodeFields(ALL_INSTANT_FIELDS, { forecastTime: 1 }),
      encodeFields({ APCP: 1.5 }, getWindowKeys("total", 0, 1)),
    ]);

    const { hourly } = await readForecast({ firstHour: 1 });
    assert.deepEqual(hourly[0], {
      time: "2024-03-10T01:00:00Z",
      temp_c: 5,
      feels_c: 0.6,
      windchill_c: 1.3,
      dew_c: 2,
      humidity_pct: 81,
      cloud_pct: 40,
      vis_km: 24.1,
      precip_mm: 1.5,
      pressure_hpa: 1013.2,
      wind_kph: 18,
      gust_kph: 36,
      wind_deg: 270,
      waveSig_m: 2.5,
      swell_m: 1.4,
      swellPeriod_s: 15,
      swellDir_deg: 250,
      swells: [
        { height_m: 1.4, period_s: 15, dir_deg: 250 },
        { height_m: 1.6, period_s: 8, dir_deg: 300 },
      ],
      windSea: { height_m: 0.8, period_s: 4, dir_deg: 265 },
      waterTemp_c: 13.2,
      aqi: 71,
    });
  });

  test("fields with another level, template or aerosol type are skipped undecoded", async () => {
    const summary = await importMessages([
      encodeFields({ TMP: IMPOSSIBLE_VALUE }, { scaledValueOfFirstFixedSurface: 80 }),
      encodeFields({ TMP: IMPOSSIBLE_VALUE }, { productDefinitionTemplateNumber: 1 }),
      encodeFields({ PRMSL: IMPOSSIBLE_VALUE }, getFieldKeys("0/3/0", 1)),
      encodeFields({ PMTF: IMPOSSIBLE_VALUE }, { aerosolType: 62_001 }),
      encodeFields({ TMP: 283.15 }),
    ]);

    assert.equal(summary.skipped, 4);
    assert.deepEqual(await readSeries("temp_c"), [10]);
  });

  test("ECMWF's local codes are converted from ECMWF's units", async () => {
    const cloudKeys = { ...getFieldKeys("0/6/192", 1), forecastTime: 1 };
    const rainKeys = { ...getFieldKeys("0/1/193", 1), ...getWindowKeys("total", 0, 1) };
    await importMessages([
      encodeFields({ TCDC: 0.75 }, { ...cloudKeys, centre: ECMWF_CENTRE }),
      encodeFields({ APCP: 0.002 }, { ...rainKeys, centre: ECMWF_CENTRE }),
    ]);

    assert.deepEqual(await readSeries("cloud_pct", { firstHour: 1 }), [75]);
    assert.deepEqual(await readSeries("precip_mm", { firstHour: 1 }), [2]);
  });

  test("swells are also read under their numbered parameter codes", async () => {
    await importMessages([
      encodeFields({ HTSGW: 2 }),
      encodeFields({ SWELL1: 1.9 }, getFieldKeys("10/0/47", 1)),
      encodeFields({ SWPER1: 12 }, getFieldKeys("10/0/50", 1)),
      encodeFields({ SWDIR1: 280 }, getFieldKeys("10/0/53", 1)),
    ]);

    assert.deepEqual(await readSeries("swells"), [[{ height_m: 1.9, period_s: 12, dir_deg: 280 }]]);
  });

  test("a sea node that every swell's bitmap omits has 0 m of swell", async () => {
    await importMessages(encodeFields({ HTSGW: 1, SWELL1: NaN, SWPER1: NaN, SWDIR1: NaN }));

    assert.deepEqual(await readSeries("swell_m"), [0]);
  });

  test("an inventory named beside its model file is ignored", async () => {
    await importPaths([
      writeMessages(encodeFields({ TCDC: 40 }), "gfs.f000"),
      writeMessages([Buffer.from("1:0:d=2024031000:TCDC")], "gfs.f000.idx"),
    ]);

    assert.deepEqual(await readSeries("cloud_pct"), [40]);
  });

  test("a step given in minutes is converted to hours", async () => {
    const sixtyMinutes = { indicatorOfUnitOfTimeRange: 0, forecastTime: 60 };
    await importMessages(encodeFields({ TCDC: 40 }, sixtyMinutes));

    assert.deepEqual(await readSeries("cloud_pct", { hourCount: 2 }), [null, 40]);
  });

  test("PM2.5 above the storable range gives the maximum index", async () => {
    await importMessages(encodeFields({ PMTF: 5000 }));

    assert.deepEqual(await readSeries("aqi"), [500]);
  });

  for (const { name, values, keys, apiField, expectedLine } of [
    {
      name: "rain with an unknown window",
      values: { APCP: 9 },
      keys: getWindowKeys("unknown", 0, 1),
      apiField: "precip_mm",
      expectedLine: /Left out rain, because its time window is unknown/,
    },
    {
      name: "a maximum temperature",
      values: { TMP: 300 },
      keys: getWindowKeys("maximum", 0, 1),
      apiField: "temp_c",
      expectedLine: /Left out temperature, because it is a statistic/,
    },
    {
      name: "a single wind component",
      values: { UGRD: 5 },
      apiField: "wind_kph",
      expectedLine: /Left out eastward wind, because there is no northward wind/,
    },
    {
      name: "surface temperature without a land mask",
      values: { TMP_SURFACE: 290 },
      apiField: "waterTemp_c",
      expectedLine: /Left out surface temperature, because there is no land mask/,
    },
    {
      name: "a swell without a direction",
      values: { HTSGW: 2, SWELL1: 1.5, SWPER1: 9 },
      apiField: "swell_m",
      expectedLine: /Left out swell 1 height, because there is no swell 1 direction/,
    },
    {
      name: "another centre's field under one of ECMWF's local codes",
      values: { TCDC: 0.75 },
      keys: { ...getFieldKeys("0/6/192", 1), centre: DWD_CENTRE },
      apiField: "cloud_pct",
      expectedLine: /Left out DWD model 96 fields with codes that the import does not know/,
    },
  ]) {
    test(`${name} is omitted and reported`, async () => {
      const summary = await importMessages([
        encodeFields({ VIS: 5000 }),
        encodeFields(values, keys),
      ]);

      assert.match(summaryText(summary), expectedLine);
      assert.deepEqual(await readSeries(apiField, { hourCount: 2 }), [null, null]);
    });
  }
});
