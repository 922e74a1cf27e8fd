import { daysBetween, firstDateOf } from "@/dates";
import { MINUTE, wallClockAt } from "@/time";

const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

const twoDigits = (value: number): string => String(value).padStart(2, "0");
const halfOfDay = (hour: number): string => (hour < 12 ? "am" : "pm");

/** "16:05" or "4:05pm". */
export function clockText(time: number, zone: string, clock24: boolean): string {
  const { hour, minute } = wallClockAt(time, zone);
  return clock24
    ? `${twoDigits(hour)}:${twoDigits(minute)}`
    : `${hour % 12 || 12}:${twoDigits(minute)}${halfOfDay(hour)}`;
}

/** "16" or "4pm", for chart axes. */
export function hourText(hour: number, clock24: boolean): string {
  return clock24 ? twoDigits(hour) : `${hour % 12 || 12}${halfOfDay(hour)}`;
}

/** "Thursday". */
export function weekdayName(date: string): string {
  return WEEKDAYS[new Date(date).getUTCDay()];
}

/** "Thu". */
export function shortWeekday(date: string): string {
  return weekdayName(date).slice(0, 3);
}

export function dayOfMonth(date: string): number {
  return Number(date.slice(8));
}

function monthName(date: string): string {
  return MONTHS[new Date(date).getUTCMonth()];
}

/** "7 Jan". */
export function shortDate(date: string): string {
  return `${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`;
}

/** "Thursday 7 January". */
export function longDate(date: string): string {
  return `${weekdayName(date)} ${dayOfMonth(date)} ${monthName(date)}`;
}

/** "January 2027". */
export function longMonth(month: string): string {
  return `${monthName(firstDateOf(month))} ${month.slice(0, 4)}`;
}

/** "Jan". */
export function shortMonth(month: string): string {
  return longMonth(month).slice(0, 3);
}

/** "today", "tomorrow", a weekday within six days either way, otherwise "7 Jan". */
export function relativeDay(date: string, today: string): string {
  const ahead = daysBetween(today, date);
  if (Math.abs(ahead) <= 1) return ["yesterday", "today", "tomorrow"][ahead + 1];
  return Math.abs(ahead) <= 6 ? weekdayName(date) : shortDate(date);
}

/** "1 h 41 min". */
export function durationText(duration: number): string {
  const minutes = Math.round(duration / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "UTC+5:30". */
export function offsetText(minutesEast: number): string {
  if (minutesEast === 0) return "UTC";
  const size = Math.abs(minutesEast);
  const minutes = size % 60 === 0 ? "" : `:${twoDigits(size % 60)}`;
  return `UTC${minutesEast > 0 ? "+" : "−"}${Math.floor(size / 60)}${minutes}`;
}
