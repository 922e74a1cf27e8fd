import { datesFromTo } from "@/dates";
import { activityIn, clockHoursOf, ratingOf, TWILIGHT_REACH } from "@/fish/activity";
import { PERIOD_REACH, periodAround, type SolunarPeriod, expandSpan } from "@/fish/solunar";
import { mean } from "@/numbers";
import { moonEvents } from "@/sky/moon";
import { moonPhase, type MoonPhase } from "@/sky/moonPhase";
import { isRiseOrSet } from "@/sky/skyEvent";
import { sunEvents } from "@/sky/sun";
import type { Station } from "@/station";
import { calendarDay, overlaps, type Span, spanAround, spanOfDates } from "@/time";

const BEST_DAYS_IN_MONTH = 3;

export interface FishDay {
  date: string;
  /** 0 to 100, indexed by the clock hour. */
  hourly: number[];
  /** Uncut, so a period that crosses midnight is the same on both of its days. */
  majors: SolunarPeriod[];
  minors: SolunarPeriod[];
  /** The mean of `hourly`, rounded down. */
  score: number;
  /** 1 to 4 fish. */
  rating: number;
  phase: MoonPhase;
}

/** Both ends included. The sky is searched once for the whole range. */
export function fishDays(
  station: Pick<Station, "lat" | "lon" | "timezone">,
  first: string,
  last: string,
): FishDay[] {
  const range = spanOfDates(first, last, station.timezone);
  const periods = moonEvents(station, expandSpan(range, PERIOD_REACH.major)).map(periodAround);
  const twilights = sunEvents(station, expandSpan(range, TWILIGHT_REACH))
    .filter(isRiseOrSet)
    .map(({ time }) => spanAround(time, TWILIGHT_REACH));

  return datesFromTo(first, last).map((date) => {
    const day = calendarDay(date, station.timezone);
    const touchesDay = (span: Span): boolean => overlaps(span, day);
    const dayPeriods = periods.filter(touchesDay);
    const majors = dayPeriods.filter((period) => period.strength === "major");
    const minors = dayPeriods.filter((period) => period.strength === "minor");
    const phase = moonPhase(day);
    const influences = {
      majors,
      minors,
      twilights: twilights.filter(touchesDay),
      phaseAngle_deg: phase.angle_deg,
    };
    const hourly = clockHoursOf(day).map((hour) => activityIn(hour, influences));
    const score = Math.floor(mean(hourly));
    return { date, hourly, majors, minors, score, rating: ratingOf(score), phase };
  });
}

export function getSortedPeriods({ majors, minors }: FishDay): SolunarPeriod[] {
  return [...majors, ...minors].sort((a, b) => a.start - b.start);
}

/** The three highest scores of a month, and any day that ties with them. */
export function bestDays(month: readonly FishDay[]): FishDay[] {
  const scores = month.map((day) => day.score).sort((a, b) => b - a);
  return month.filter((day) => day.score >= scores[BEST_DAYS_IN_MONTH - 1]);
}
