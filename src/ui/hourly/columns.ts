import { compassPoint } from "@/geometry";
import { DASH } from "@/text";
import type { CalendarDay, Span } from "@/time";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";
import type { Unit } from "@/units";

export interface Cell {
  /** Without the unit, or a dash. */
  text: string;
  tone?: Tone;
  strong?: boolean;
  /** Draws the arrow of a swell or wind from this bearing. */
  from?: number | null;
  icon?: IconName;
  /** Of the arrow or icon, where it differs from the text's. */
  markTone?: Tone;
  /** A word under the value. */
  note?: string;
}

export interface Column<Row> {
  title: string;
  unit?: string;
  /** The points that its title and widest cell need in 13 pt type. */
  width: number;
  cell(row: Row): Cell;
  /** Its part of the row's sentence. By default the title, value, unit and note. */
  spoken?(row: Row): string;
}

/** What a table's head and its body must agree on. */
export interface TableShape<Row> {
  columns: readonly Column<Row>[];
  day: CalendarDay;
  clock24: boolean;
}

export interface TableData<Row> extends TableShape<Row> {
  /** One for each whole hour of the day. */
  rows: readonly Row[];
  night: readonly Span[];
  /** Null on any other day than today. */
  now: number | null;
}

/** A column of plain readings in one unit. */
export function unitColumn<Row>(
  title: string,
  unit: Unit,
  width: number,
  read: (row: Row) => number | null,
  look?: Pick<Cell, "tone" | "strong">,
): Column<Row> {
  return {
    title,
    unit: unit.symbol,
    width,
    cell: (row) => ({ ...look, text: unit.number(read(row)) }),
  };
}

/** A column with the compass point that a wind or swell comes from, and its arrow. */
export function buildDirectionColumn<Row>(
  title: string,
  markTone: Tone,
  getBearing: (row: Row) => number | null,
): Column<Row> {
  return {
    title,
    width: 56,
    cell(row) {
      const from = getBearing(row);
      return from === null ? { text: DASH } : { text: compassPoint(from), from, markTone };
    },
  };
}

/** The accessibility label of a row. */
export function describeRow<Row>(
  columns: readonly Column<Row>[],
  row: Row,
  timeLabel: string,
  isNow: boolean,
): string {
  const parts = columns.map(({ title, unit, cell, spoken }) => {
    const { text, note } = cell(row);
    if (text === DASH) return `${title} unknown`;
    return spoken?.(row) ?? [title, text, unit, note].filter(Boolean).join(" ");
  });
  return `${isNow ? "Now, " : ""}${timeLabel}: ${parts.join(", ")}`;
}

/** False when every cell of the table would be a dash. */
export function hasAnyValue<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): boolean {
  return rows.some((row) => columns.some((column) => column.cell(row).text !== DASH));
}
