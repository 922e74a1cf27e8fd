import type { WeatherPoint } from "@/forecastSchema";
import { wrapDegrees } from "@/geometry";
import { clamp, mean } from "@/numbers";
import { DAY, HOUR, toIso, wholeHoursIn, type Span } from "@/time";
import {
  airQualityIndex,
  dewPointFromHumidity,
  feelsLike,
  humidityFromDewPoint,
  windChill,
} from "./derived";
import { valueIn } from "./frames";
import type { Part, Point, Quantity } from "./quantities";
import { reading, valueOf, type SupplyAt } from "./readings";

/** A colder surface is ice, whatever the ice cover says. */
const COLDEST_SEA_C = -2.1;

function windAt(supplyAt: SupplyAt, time: number, point: Point): { kph: number; from: number } {
  const supply = supplyAt("wind", time);
  if (!supply) return { kph: NaN, from: NaN };
  // Speed is blended on its own: blending the components would invent a lull as the wind turns.
  let [kph, east, north] = [0, 0, 0];
  for (const { frame, weight } of supply.terms) {
    const u = valueIn(frame, "eastward wind", point);
    const v = valueIn(frame, "northward wind", point);
    kph += weight * Math.hypot(u, v);
    east += weight * u;
    north += weight * v;
  }
  const from = wrapDegrees(Math.round((Math.atan2(-east, -north) * 180) / Math.PI));
  return { kph, from: east === 0 && north === 0 ? NaN : from };
}

export function weatherAt(supplyAt: SupplyAt, time: number, point: "coast" | "sea"): WeatherPoint {
  const value = (name: Quantity & Part): number => valueOf(supplyAt(name, time), name, point);
  const runOf = (name: Quantity): number => supplyAt(name, time)?.series.run.getTime() ?? -Infinity;

  const wind = windAt(supplyAt, time, point);
  const temp = value("temperature");
  let [dew, humidity] = [value("dew point"), clamp(value("humidity"), 0, 100)];
  if (runOf("dew point") > runOf("humidity") && !Number.isNaN(temp)) {
    humidity = humidityFromDewPoint(temp, dew);
  } else if (runOf("humidity") > runOf("dew point") && !Number.isNaN(temp)) {
    dew = dewPointFromHumidity(temp, humidity);
  }

  return {
    time: toIso(time),
    temp_c: reading(temp, 1),
    feels_c: reading(feelsLike(temp, humidity, wind.kph), 1),
    windchill_c: Number.isNaN(wind.kph) ? null : reading(windChill(temp, wind.kph), 1),
    dew_c: reading(dew, 1),
    humidity_pct: reading(humidity, 0),
    cloud_pct: reading(clamp(value("cloud"), 0, 100), 0),
    vis_km: reading(value("visibility"), 1),
    precip_mm: reading(Math.max(0, value("rain")), 1),
    pressure_hpa: reading(value("pressure"), 1),
    wind_kph: reading(wind.kph, 1),
    gust_kph: reading(value("gust"), 1),
    wind_deg: reading(wind.from, 0),
  };
}

export function waterTemperatureAt(supplyAt: SupplyAt, time: number): number | null {
  const supply = supplyAt("water", time);
  const temp = valueOf(supply, "surface temperature", "water");
  const frozen = valueOf(supply, "ice cover", "water") > 0 || temp < COLDEST_SEA_C;
  return frozen ? null : reading(temp, 1);
}

/** For each whole hour of the span, from as many of the 24 hours up to it as are known. */
export function airQualityOver(supplyAt: SupplyAt, span: Span): (number | null)[] {
  const lookBack = DAY / HOUR - 1;
  const pm25 = wholeHoursIn({ start: span.start - lookBack * HOUR, end: span.end }).map((time) =>
    valueOf(supplyAt("PM2.5", time), "PM2.5", "nearest"),
  );
  return pm25.slice(lookBack).map((latest, index) => {
    if (Number.isNaN(latest)) return null;
    const known = pm25.slice(index, index + lookBack + 1).filter((value) => !Number.isNaN(value));
    return airQualityIndex(Math.max(0, mean(known)));
  });
}
