import { addDays, datesFromTo } from "@/dates";
import type { Forecast } from "@/forecast/hours";
import { FORECAST_DAYS } from "@/forecastSchema";
import { mean } from "@/numbers";
import { sunDay, type SunDay } from "@/sky/sun";
import type { Station } from "@/station";
import { hoursDuring, type CleanWindow, type Outlook } from "@/surf/cleanWindow";
import { commonest } from "@/surf/commonest";
import type { ShoreWind } from "@/surf/shore";
import { surfHour, type Sea, type SurfHour } from "@/surf/surfHour";
import { calendarDay, wholeHoursIn, type CalendarDay } from "@/time";
import { wavePower } from "@/waves";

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

export function biggestSea(hours: readonly SurfHour[]): Sea | null {
  const seas = hours.flatMap((hour) => hour.sea ?? []);
  return seas.sort((a, b) => b.height_m - a.height_m).at(0) ?? null;
}

/** Of the winds with the commonest effect, the one of middling speed. Needs at least one hour. */
export function prevailingWind(hours: readonly SurfHour[]): ShoreWind {
  const winds = hours.map((hour) => hour.wind).filter((wind) => wind.kph !== null);
  const effect = commonest(winds.map((wind) => wind.effect));
  const alike = winds
    .filter((wind) => wind.effect === effect)
    .sort((a, b) => Number(a.kph) - Number(b.kph));
  return alike.at(Math.floor(alike.length / 2)) ?? hours[0].wind;
}

function swellEnergy({ start, end, hours }: CleanWindow): number {
  return mean(hours.map(({ lead }) => (lead ? wavePower(lead) : 0))) * (end - start);
}

/** The place of the day whose clean window brings the most swell, or null if no day has one. */
export function bestDay(outlooks: readonly Outlook[]): number | null {
  const energies = outlooks.map(({ window }) => (window ? swellEnergy(window) : 0));
  const most = Math.max(...energies);
  return most > 0 ? energies.indexOf(most) : null;
}

export function isWindSeaOnly({ hours }: SurfDay): boolean {
  const hasSwell = hours.some(({ trains }) => trains.some(({ role }) => role !== "wind sea"));
  return !hasSwell && hours.some(({ sea }) => sea?.train);
}
