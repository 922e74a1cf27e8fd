import {
  UNKNOWN_HOUR,
  UNKNOWN_WEATHER,
  type HourlyPoint,
  type Sources,
  type WeatherPoint,
} from "@/forecastSchema";
import { HOUR, wholeHoursIn, type Span } from "@/time";

/** Weather and waves at the station, with the time in epoch milliseconds. */
export type Hour = Omit<HourlyPoint, "time"> & { time: number };

/** Weather offshore, with the time in epoch milliseconds. */
export type SeaHour = Omit<WeatherPoint, "time"> & { time: number };

export interface Forecast {
  hourly: Hour[];
  sea: SeaHour[];
  sources: Sources;
}

function rowAt<Values>(
  rows: readonly (Values & { time: number })[],
  instant: number,
  unknown: Values,
): Values & { time: number } {
  const time = Math.floor(instant / HOUR) * HOUR;
  // Rows run hour by hour, so the time gives the index.
  const row = rows.length > 0 ? rows[(time - rows[0].time) / HOUR] : undefined;
  return row?.time === time ? row : { ...unknown, time };
}

/** The hour that `time` falls in. Outside the forecast, its values are all null. */
export function hourAt(forecast: Forecast, time: number): Hour {
  return rowAt(forecast.hourly, time, UNKNOWN_HOUR);
}

export function seaHourAt(forecast: Forecast, time: number): SeaHour {
  return rowAt(forecast.sea, time, UNKNOWN_WEATHER);
}

/** Every whole hour of the span, whether or not the forecast reaches it. */
export function hoursIn(forecast: Forecast, span: Span): Hour[] {
  return wholeHoursIn(span).map((time) => hourAt(forecast, time));
}
