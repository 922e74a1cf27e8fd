import { addDays, datesFromTo } from "@/dates";
import type { Forecast } from "@/forecast/hours";
import { FORECAST_DAYS } from "@/forecastSchema";
import { sunDay, type SunDay } from "@/sky/sun";
import type { Station } from "@/station";
import { hoursDuring } from "@/surf/cleanWindow";
import { findMode } from "@/surf/findMode";
import type { ShoreWind } from "@/surf/shore";
import { surfHour, type Sea, type SurfHour } from "@/surf/surfHour";
import { calendarDay, wholeHoursIn, type CalendarDay } from "@/time";

export interface SurfDay extends CalendarDay {
  sun: SunDay;
  hours: SurfHour[];
  /** The hours with sun or, where it never rises, all of them. */
  daytime: SurfHour[];
}

function surfDay(forecast: Forecast, station: Station, date: string): SurfDay {
  const day = calendarDay(date, station.timezone);
  const sun = sunDay(station, day);
  const hours = wholeHoursIn(day).map((time) =>
    surfHour(forecast, time, station.seawardBearing_deg),
  );
  const sunlit = hoursDuring(hours, sun.daylight);
  return { ...day, sun, hours, daytime: sunlit.length > 0 ? sunlit : hours };
}

/** Today and the days that a forecast reaches after it. */
export function surfWeek(forecast: Forecast, station: Station, today: string): SurfDay[] {
  const dates = datesFromTo(today, addDays(today, FORECAST_DAYS));
  return dates.map((date) => surfDay(forecast, station, date));
}

export function hasWaves(day: SurfDay): boolean {
  return day.hours.some((hour) => hour.sea !== null);
}

/** Leaves out a swell that is heading away, which can make up most of the total sea. */
function getIncomingHeight({ sea, trains }: SurfHour): number {
  if (sea?.train?.role !== "heading away") return sea?.height_m ?? 0;
  const incomingTrains = trains.filter(({ role }) => role !== "heading away");
  return Math.max(0, ...incomingTrains.map(({ height_m }) => height_m));
}

/** The sea of the hour with the greatest incoming height, or null without a wave forecast. */
export function findPeakSea(hours: readonly SurfHour[]): Sea | null {
  const peakHour = hours
    .filter(({ sea }) => sea !== null)
    .sort((a, b) => getIncomingHeight(b) - getIncomingHeight(a))
    .at(0);
  return peakHour?.sea ?? null;
}

/** The median by speed of the winds with the most frequent effect. `hours` must not be empty. */
export function prevailingWind(hours: readonly SurfHour[]): ShoreWind {
  const winds = hours.map((hour) => hour.wind).filter((wind) => wind.kph !== null);
  const effect = findMode(winds.map((wind) => wind.effect));
  const alike = winds
    .filter((wind) => wind.effect === effect)
    .sort((a, b) => Number(a.kph) - Number(b.kph));
  return alike.at(Math.floor(alike.length / 2)) ?? hours[0].wind;
}

export function isWindSeaOnly({ hours }: SurfDay): boolean {
  const hasSwell = hours.some(({ trains }) => trains.some(({ role }) => role !== "wind sea"));
  return !hasSwell && hours.some(({ sea }) => sea?.train);
}
