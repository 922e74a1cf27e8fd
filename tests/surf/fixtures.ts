import * as fc from "fast-check";
import { UNKNOWN_HOUR } from "@/forecastSchema";
import { surfHour } from "@/surf/surfHour";
import { HOUR } from "@/time";
import { swellFields } from "@/waves";

/** The shore of every fixture faces west. */
export const SEAWARD_DEG = 270;
export const GROUNDSWELL = { height_m: 1.5, period_s: 12, dir_deg: 280 };
export const OUTGOING_SWELL = { height_m: 2.5, period_s: 14, dir_deg: 90 };
export const STORM_SEA = { height_m: 5, period_s: 9, dir_deg: 250 };
export const OFFSHORE_WIND = { wind_kph: 12, gust_kph: 18, wind_deg: 90 };
export const ONSHORE_WIND = { wind_kph: 20, gust_kph: 30, wind_deg: 270 };
export const STRONG_OFFSHORE_WIND = { wind_kph: 35, gust_kph: 50, wind_deg: 90 };
export const GALE = { wind_kph: 70, gust_kph: 95, wind_deg: 270 };

/** The wave fields of one hour, with a total height that is consistent with its parts. */
export function createWaves(swells, windSea = null) {
  const heights_m = [...swells, windSea].map((train) => train?.height_m ?? 0);
  return { ...swellFields(swells), windSea, waveSig_m: Math.hypot(...heights_m) };
}

/** Consecutive hours from time 0. Each is a groundswell in an offshore wind unless overridden. */
export function createHours(overrides, seaward_deg = SEAWARD_DEG) {
  const hourly = overrides.map((fields, index) => ({
    ...UNKNOWN_HOUR,
    ...createWaves([GROUNDSWELL]),
    ...OFFSHORE_WIND,
    ...fields,
    time: index * HOUR,
  }));
  return hourly.map(({ time }) => surfHour({ hourly }, time, seaward_deg));
}

export const bearingArbitrary = fc.integer({ min: 0, max: 359 });

export const trainArbitrary = fc.record({
  height_m: fc.integer({ min: 1, max: 25 }).map((root) => root ** 2 / 100),
  period_s: fc.integer({ min: 20, max: 200 }).map((tenths) => tenths / 10),
  dir_deg: bearingArbitrary,
});

export const hourFieldsArbitrary = fc
  .record({
    swells: fc.array(trainArbitrary, { maxLength: 3 }),
    windSea: fc.option(trainArbitrary, { freq: 2 }),
    wind_kph: fc.oneof(fc.nat(12), fc.nat(110)),
    wind_deg: bearingArbitrary,
  })
  .map(({ swells, windSea, ...wind }) => ({
    ...createWaves(swells, windSea),
    ...wind,
    gust_kph: wind.wind_kph * 1.5,
  }));
