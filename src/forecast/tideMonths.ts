import { addMonths, lastDateOf, monthOf } from "@/dates";
import { checkedColumns, type Parts } from "@/forecast/cache/parts";
import {
  tideColumnsSchema,
  unpackTurns,
  type TideColumns,
  type TideSource,
} from "@/forecast/cache/tideColumns";
import type { TideTurn } from "@/tidesSchema";
import { spanOfDates, type Span } from "@/time";

export interface Tides extends TideSource {
  /** In order, from the turn before the first date to the turn after `lastDate`. */
  turns: TideTurn[];
  /** Earlier than the date asked for when the cache holds only the start of the range. */
  lastDate: string;
}

const monthIn = checkedColumns(tideColumnsSchema);

export function monthsCovering(firstDate: string, lastDate: string): string[] {
  const months: string[] = [];
  for (let month = monthOf(firstDate); month <= monthOf(lastDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

function canJoin({ source: a }: TideColumns, { source: b }: TideColumns): boolean {
  return (
    a.gauge.id === b.gauge.id && a.datum === b.datum && a.meanSpringRange_m === b.meanSpringRange_m
  );
}

/** The missing months or, when the server has changed the station's gauge, all of them. */
export function monthsToFetch(parts: Parts, months: readonly string[]): readonly string[] {
  const held = months.flatMap((month) => monthIn(parts[month]) ?? []);
  if (held.some((month) => !canJoin(held[0], month))) return months;
  return months.filter((month) => !monthIn(parts[month]));
}

function unbrokenStart(parts: Parts, months: readonly string[]): TideColumns[] {
  const run: TideColumns[] = [];
  for (const name of months) {
    const month = monthIn(parts[name]);
    if (!month || !canJoin(run[0] ?? month, month)) break;
    run.push(month);
  }
  return run;
}

/** Neighbouring months share two turns, which separate predictions may put a minute apart. */
function joinTurns(earlier: TideTurn[], later: TideTurn[]): TideTurn[] {
  const last = earlier.at(-1);
  const next = later.findIndex(
    ({ time, type }) => !last || (time > last.time && type !== last.type),
  );
  return next < 0 ? earlier : earlier.concat(later.slice(next));
}

function turnsAround(turns: TideTurn[], { start, end }: Span): TideTurn[] {
  const before = turns.findLastIndex(({ time }) => time < start);
  const after = turns.findIndex(({ time }) => time >= end);
  return turns.slice(Math.max(0, before), after < 0 ? undefined : after + 1);
}

export function tidesIn(parts: Parts, first: string, last: string, zone: string): Tides | null {
  const months = monthsCovering(first, last);
  const run = unbrokenStart(parts, months);
  if (run.length === 0) return null;
  const lastDate = run.length === months.length ? last : lastDateOf(months[run.length - 1]);
  const turns = run.map(unpackTurns).reduce(joinTurns);
  return {
    ...run[0].source,
    turns: turnsAround(turns, spanOfDates(first, lastDate, zone)),
    lastDate,
  };
}
