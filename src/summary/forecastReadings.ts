import { getPressureHour } from "@/barometer/pressure";
import { hourAt, type Hour } from "@/forecast/hours";
import { UNKNOWN_HOUR } from "@/forecastSchema";
import { compassPoint } from "@/geometry";
import type { Summary } from "@/summary/hooks/useSummary";
import { createUnitReading, MISSING_READING, type Reading } from "@/summary/reading";
import { surfHour } from "@/surf/surfHour";
import { capitalised } from "@/text";
import { getAirQualityCategory } from "@/weather/airQuality";
import { beaufortForce } from "@/wind/beaufort";

function getFocusHour({ forecast, focusTime }: Summary): Omit<Hour, "time"> {
  return forecast.data ? hourAt(forecast.data, focusTime) : UNKNOWN_HOUR;
}

/** Matches the Surf tab's headline, which shows the total sea when the wind sea is the larger. */
export function getSwellReading({ forecast, focusTime, station, format }: Summary): Reading {
  const sea = forecast.data && surfHour(forecast.data, focusTime, station.seawardBearing_deg).sea;
  if (!sea) return MISSING_READING;

  const reading = {
    ...createUnitReading(sea.height_m, format.height),
    title: sea.shows === "swell" ? undefined : "Total sea",
  };
  if (sea.shows === "flat") return { ...reading, detail: "Flat" };
  if (!sea.train) return reading;
  const { period_s, dir_deg } = sea.train;
  const detail = `${format.period.text(period_s)} from ${compassPoint(dir_deg)}`;
  return { ...reading, detail, from_deg: dir_deg };
}

export function getPressureReading({ forecast, focusTime, format }: Summary): Reading {
  if (!forecast.data) return MISSING_READING;
  const { pressure_hpa, trend } = getPressureHour(forecast.data, focusTime);
  const reading = createUnitReading(pressure_hpa, format.pressure);
  return trend ? { ...reading, detail: capitalised(trend.direction) } : reading;
}

export function getWindReading(summary: Summary): Reading {
  const { wind_kph, wind_deg } = getFocusHour(summary);
  if (wind_kph === null) return MISSING_READING;
  const force = `Force ${beaufortForce(wind_kph)}`;
  return {
    ...createUnitReading(wind_kph, summary.format.speed),
    detail: wind_deg === null ? force : `${force}, ${compassPoint(wind_deg)}`,
    from_deg: wind_deg,
  };
}

export function getAirTemperatureReading(summary: Summary): Reading {
  const { temp_c, feels_c } = getFocusHour(summary);
  const unit = summary.format.temperature;
  const reading = createUnitReading(temp_c, unit);
  return feels_c === null ? reading : { ...reading, detail: `Feels like ${unit.text(feels_c)}` };
}

export function getWaterTemperatureReading(summary: Summary): Reading {
  return createUnitReading(getFocusHour(summary).waterTemp_c, summary.format.temperature);
}

export function getAirQualityReading(summary: Summary): Reading {
  const { aqi } = getFocusHour(summary);
  if (aqi === null) return MISSING_READING;
  return { value: String(aqi), suffix: "AQI", detail: getAirQualityCategory(aqi) };
}
