// Arithmetic on YYYY-MM-DD dates and YYYY-MM months, which need no zone and sort as text.
import { DAY } from "@/time";

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(first: string, last: string): number {
  return (Date.parse(last) - Date.parse(first)) / DAY;
}

/** Both ends included. */
export function datesFromTo(first: string, last: string): string[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(firstDateOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function firstDateOf(month: string): string {
  return `${month}-01`;
}

export function lastDateOf(month: string): string {
  return addDays(firstDateOf(addMonths(month, 1)), -1);
}
