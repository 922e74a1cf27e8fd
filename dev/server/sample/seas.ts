import type { HourlyPoint, WaveTrain, WeatherPoint } from "@/forecastSchema";
import { angleBetween, wrapDegrees } from "@/geometry";
import { roundTo } from "@/numbers";
import { swellFields } from "@/waves";
import type { Air } from "./air";
import type { Coast } from "./coast";

const CHANNEL = { arrival: 21, height: 22, period: 23, direction: 24 };
const HOURS_BETWEEN_SWELLS = 56;
const SMALLEST_TRAIN_M = 0.15;

type WaveFields = Omit<HourlyPoint, keyof WeatherPoint | "waterTemp_c" | "aqi">;

/** The swell of one distant storm. Its longest waves arrive first; then it builds and fades. */
function swellOfStorm(coast: Coast, storm: number, hour: number): WaveTrain {
  const arrival = (storm + 0.5 * coast.chance(CHANNEL.arrival, storm)) * HOURS_BETWEEN_SWELLS;
  // 1 at the peak, 30 hours after the first waves.
  const age = Math.max(0, hour - arrival) / 30;
  const peak = (0.9 + Math.abs(coast.lat) / 45) * (0.45 + coast.chance(CHANNEL.height, storm));
  return {
    height_m: peak * (age * Math.exp(1 - age)) ** 1.5,
    period_s: 6.5 + (7 + 5 * coast.chance(CHANNEL.period, storm)) * Math.exp(-age / 2.2),
    dir_deg: coast.seaward_deg + 100 * (coast.chance(CHANNEL.direction, storm) - 0.5),
  };
}

export function swellsAt(coast: Coast, { hour }: Air): WaveTrain[] {
  const newest = Math.floor(hour / HOURS_BETWEEN_SWELLS);
  return [newest, newest - 1, newest - 2].map((storm) => swellOfStorm(coast, storm, hour));
}

/** A wind off the land has had little room to raise a sea. */
export function windSeaAt(coast: Coast, { wind }: Air): WaveTrain {
  const fetch = 1 - (0.65 * angleBetween(wind.from_deg, coast.seaward_deg)) / 180;
  const height_m = fetch * (wind.kph / 29) ** 1.8;
  return { height_m, period_s: 1.5 + 3.4 * Math.sqrt(height_m), dir_deg: wind.from_deg };
}

function asServed(trains: readonly WaveTrain[]): WaveTrain[] {
  return trains
    .filter((train) => train.height_m >= SMALLEST_TRAIN_M)
    .map((train) => ({
      height_m: roundTo(train.height_m, 2),
      period_s: roundTo(train.period_s, 1),
      dir_deg: wrapDegrees(Math.round(train.dir_deg)),
    }));
}

export function waveFields(swells: readonly WaveTrain[], windSea: WaveTrain): WaveFields {
  return {
    waveSig_m: roundTo(Math.hypot(...[...swells, windSea].map((train) => train.height_m)), 2),
    ...swellFields(asServed(swells)),
    windSea: asServed([windSea]).at(0) ?? null,
  };
}
