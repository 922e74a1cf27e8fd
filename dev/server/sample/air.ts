import type { WeatherPoint } from "@/forecastSchema";
import { wrapDegrees } from "@/geometry";
import { clamp, roundTo } from "@/numbers";
import { HOUR } from "@/time";
import {
  airQualityIndex,
  feelsLike,
  humidityFromDewPoint,
  windChill,
} from "../../../server/models/derived";
import type { Coast } from "./coast";

const RADIAN = Math.PI / 180;
const HOURS_IN_YEAR = 8766;
const CHANNEL = { systems: 1, fronts: 2, wind: 3, veer: 4, warmth: 5, cloud: 6, rain: 7, haze: 8 };

export interface Wind {
  kph: number;
  from_deg: number;
}

/** The state of the atmosphere in one hour, from which every reading follows. */
export interface Air {
  /** Since the epoch. */
  hour: number;
  pressure_hpa: number;
  /** 0 under a settled high, 1 as a front comes through. */
  unrest: number;
  wind: Wind;
}

/** 1 in mid-afternoon, −1 before dawn. */
function heatOfDay(coast: Coast, hour: number): number {
  return Math.cos(((hour + coast.lon / 15 - 15) / 24) * 2 * Math.PI);
}

/** The season's mean. `peakDay` is the warmest day of the northern year. */
function climate(coast: Coast, hour: number, swingPerDegree: number, peakDay: number): number {
  const season = Math.cos(((hour - peakDay * 24) / HOURS_IN_YEAR) * 2 * Math.PI);
  return 28 - 0.0062 * coast.lat ** 2 + swingPerDegree * coast.lat * season;
}

/** About −1 in a deep low and 1 under a high. */
function pressurePattern(coast: Coast, hour: number): number {
  return coast.drift(CHANNEL.systems, hour / 52) + 0.25 * coast.drift(CHANNEL.fronts, hour / 17);
}

function addWinds(a: Wind, b: Wind): Wind {
  const part = (along: (angle: number) => number): number =>
    a.kph * along(a.from_deg * RADIAN) + b.kph * along(b.from_deg * RADIAN);
  const [east, north] = [part(Math.sin), part(Math.cos)];
  return { kph: Math.hypot(east, north), from_deg: Math.atan2(east, north) / RADIAN };
}

export function airAt(coast: Coast, time: number): Air {
  const hour = time / HOUR;
  const pattern = pressurePattern(coast, hour);
  const rise = pattern - pressurePattern(coast, hour - 6);
  const unrest = clamp(0.35 - 0.4 * pattern - 1.1 * rise, 0, 1);

  // Trades in the tropics, westerlies elsewhere, swinging poleward behind a front.
  const prevailing = Math.abs(coast.lat) < 28 ? 90 : 270;
  const veer = Math.sign(coast.lat) * 200 * rise + 150 * coast.drift(CHANNEL.veer, hour / 40);
  const gradientWind = {
    kph: 9 + 28 * unrest ** 2 + 4 * coast.drift(CHANNEL.wind, hour / 7),
    from_deg: prevailing + veer * (1 - 0.6 * unrest),
  };
  // Negative at night, when it blows off the land.
  const seaBreeze = {
    kph: 13 * (1 - unrest) * heatOfDay(coast, hour),
    from_deg: coast.seaward_deg,
  };

  return {
    hour,
    pressure_hpa: 1014 + clamp(Math.abs(coast.lat) / 3.5, 3, 16) * pattern,
    unrest,
    wind: addWinds(gradientWind, seaBreeze),
  };
}

/** The sea evens out the day's warmth and lets the wind run. */
export const SURFACES = {
  land: { dailySwing_c: 4, wind: 1, gust: 1.5 },
  sea: { dailySwing_c: 1, wind: 1.3, gust: 1.25 },
};

export function readingsOver(
  surface: typeof SURFACES.land,
  coast: Coast,
  { hour, pressure_hpa, unrest, wind }: Air,
): Omit<WeatherPoint, "time"> {
  const dailyMean = climate(coast, hour, 0.14, 205) + 2.5 * coast.drift(CHANNEL.warmth, hour / 60);
  const swing = surface.dailySwing_c * (1 - 0.7 * unrest);
  const temp = dailyMean + swing * heatOfDay(coast, hour);
  const dew = dailyMean - swing - 3.5 * (1 - unrest);
  const humidity = humidityFromDewPoint(temp, dew);
  const cloud = 135 * unrest + 25 * coast.drift(CHANNEL.cloud, hour / 4);
  const rain = Math.max(0, unrest - 0.6) * 5 * (1 + coast.drift(CHANNEL.rain, hour / 2));
  const speed = wind.kph * surface.wind;
  return {
    temp_c: roundTo(temp, 1),
    feels_c: roundTo(feelsLike(temp, humidity, speed), 1),
    windchill_c: roundTo(windChill(temp, speed), 1),
    dew_c: roundTo(dew, 1),
    humidity_pct: Math.round(humidity),
    cloud_pct: Math.round(clamp(cloud, 0, 100)),
    vis_km: roundTo(Math.min(24, 8 + (100 - humidity)) / (1 + rain), 1),
    precip_mm: roundTo(rain, 1),
    pressure_hpa: roundTo(pressure_hpa, 1),
    wind_kph: roundTo(speed, 1),
    gust_kph: roundTo(speed * surface.gust + 2, 1),
    wind_deg: wrapDegrees(Math.round(wind.from_deg)),
  };
}

export function waterTemperature(coast: Coast, { hour }: Air): number {
  const seaFreezes_c = -1.8;
  const mean = climate(coast, hour, 0.09, 232) + 0.2 * heatOfDay(coast, hour);
  return roundTo(Math.max(seaFreezes_c, mean), 1);
}

/** Haze gathers in settled weather. */
export function airQuality(coast: Coast, { hour, unrest }: Air): number {
  return airQualityIndex(2 + (1 - unrest) * (7 + 4 * coast.drift(CHANNEL.haze, hour / 30)));
}
