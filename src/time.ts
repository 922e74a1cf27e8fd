import moment from "moment-timezone";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** One date on a station's calendar: 23 to 25 hours long. */
export interface CalendarDay extends Span {
  date: string;
  zone: string;
}

// Hermes' Intl rejects valid zones and mangles offsets, so zones come from bundled data.
function zoneRules(zone: string): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone: ${zone}`);
  return rules;
}

/** Minutes east of UTC. */
export function offsetMinutes(time: number, zone: string): number {
  return 0 - zoneRules(zone).utcOffset(time);
}

function wallTime(time: number, zone: string): Date {
  return new Date(time + offsetMinutes(time, zone) * MINUTE);
}

/** The YYYY-MM-DD date that a calendar in `zone` shows at `time`. */
export function dateAt(time: number, zone: string): string {
  return wallTime(time, zone).toISOString().slice(0, 10);
}

export function wallClockAt(time: number, zone: string): { hour: number; minute: number } {
  const wall = wallTime(time, zone);
  return { hour: wall.getUTCHours(), minute: wall.getUTCMinutes() };
}

/** When a clock in `zone` first reads `hour`. An hour skipped by summer time gives the next one. */
export function timeAt(date: string, hour: number, zone: string): number {
  const wall = Date.parse(date) + hour * HOUR;
  return wall + zoneRules(zone).parse(wall) * MINUTE;
}

export function calendarDay(date: string, zone: string): CalendarDay {
  return { date, zone, ...spanOfDates(date, date, zone) };
}

/** From the start of `first` to the end of `last`. */
export function spanOfDates(first: string, last: string, zone: string): Span {
  return { start: timeAt(first, 0, zone), end: timeAt(last, 24, zone) };
}

export function contains(span: Span, time: number): boolean {
  return time >= span.start && time < span.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function spanAround(time: number, reach: number): Span {
  return { start: time - reach, end: time + reach };
}

/** Models step on whole UTC hours, which in India fall at half past. */
export function wholeHoursIn(span: Span): number[] {
  const hours: number[] = [];
  for (let time = Math.ceil(span.start / HOUR) * HOUR; time < span.end; time += HOUR) {
    hours.push(time);
  }
  return hours;
}

export function roundToMinute(time: number): number {
  return Math.round(time / MINUTE) * MINUTE;
}

/** The API's form of an instant: 2027-01-07T14:00:00Z. */
export function toIso(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}
