import { type CalendarDay, DAY, HOUR, overlaps, type Span, timeAt } from "@/time";

export const MAX_ACTIVITY = 100;
/** How far the sun's bonus runs either side of sunrise and sunset. */
export const TWILIGHT_REACH = HOUR;

const POINTS = { base: 20, major: 40, minor: 20, twilight: 15, phase: 15 };
/** The day scores that earn a second, third and fourth fish. */
const RATING_CUT_OFFS = [35, 50, 65];

export const MAX_RATING = RATING_CUT_OFFS.length + 1;

export interface Influences {
  majors: readonly Span[];
  minors: readonly Span[];
  twilights: readonly Span[];
  phaseAngle_deg: number;
}

/** Always 24. When the clocks change, one hour is empty or twice as long. */
export function clockHoursOf(day: CalendarDay): Span[] {
  const clocksChange = day.end - day.start !== DAY;
  // A month of zone look-ups takes longer than its astronomy.
  const startOf = (hour: number): number =>
    clocksChange ? timeAt(day.date, hour, day.zone) : day.start + hour * HOUR;
  return Array.from({ length: 24 }, (_, hour) => ({
    start: startOf(hour),
    end: startOf(hour + 1),
  }));
}

export function activityIn(hour: Span, influences: Influences): number {
  const bonus = (spans: readonly Span[], points: number): number =>
    hour.end > hour.start && spans.some((span) => overlaps(span, hour)) ? points : 0;
  const total =
    POINTS.base +
    bonus(influences.majors, POINTS.major) +
    bonus(influences.minors, POINTS.minor) +
    bonus(influences.twilights, POINTS.twilight) +
    Math.round(POINTS.phase * Math.cos((influences.phaseAngle_deg * Math.PI) / 180) ** 2);
  return Math.min(MAX_ACTIVITY, total);
}

export function ratingOf(score: number): number {
  return 1 + RATING_CUT_OFFS.filter((cutOff) => score >= cutOff).length;
}
