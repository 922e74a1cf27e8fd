import { clockText, durationText, hourText } from "@/dateText";
import { HOUR, MINUTE, offsetMinutes, wallClockAt } from "@/time";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";

export interface Timed {
  time: number;
}

/** A thin row between the hours, for something that happens at one moment. */
export interface Marker extends Timed {
  icon: IconName;
  tone?: Tone;
  text: string;
}

type Line<Row> = Timed & ({ row: Row } | { marker: Marker });

/** "16:00" or "4pm", and "4:30pm" where the zone's hours fall at half past. */
export function hourLabel(time: number, zone: string, clock24: boolean): string {
  const { hour, minute } = wallClockAt(time, zone);
  return clock24 || minute !== 0 ? clockText(time, zone, clock24) : hourText(hour, clock24);
}

/** The row that a time falls in. In a half-hour zone the day starts before its first row. */
export function rowAt<Row extends Timed>(rows: readonly Row[], time: number): Row {
  return rows.find((row) => time < row.time + HOUR) ?? rows[rows.length - 1];
}

/** Explains the hour that a day skips or repeats. */
function clockChanges(rows: readonly Timed[], zone: string): Marker[] {
  return rows.flatMap(({ time }) => {
    const shift = offsetMinutes(time, zone) - offsetMinutes(time - HOUR, zone);
    const text = `Clocks go ${shift > 0 ? "forward" : "back"} ${durationText(Math.abs(shift) * MINUTE)}`;
    return shift === 0 ? [] : { time, icon: "clock-outline" as const, text };
  });
}

/** The hours and the markers between them, in time order. */
export function tableLines<Row extends Timed>(
  rows: readonly Row[],
  markers: readonly Marker[],
  zone: string,
): Line<Row>[] {
  return [
    ...[...clockChanges(rows, zone), ...markers].map((marker) => ({ time: marker.time, marker })),
    ...rows.map((row) => ({ time: row.time, row })),
  ].sort((a, b) => a.time - b.time || Number("row" in a) - Number("row" in b));
}
