import type { Span } from "@/time";

const RISE_KINDS = ["sunrise", "moonrise"];
const SET_KINDS = ["sunset", "moonset"];

export interface SkyEvent<Kind extends string> {
  kind: Kind;
  /** Rounded to the minute, so an event belongs to the day on which it is displayed. */
  time: number;
}

export function isRiseOrSet({ kind }: SkyEvent<string>): boolean {
  return RISE_KINDS.includes(kind) || SET_KINDS.includes(kind);
}

export function timesOf<Kind extends string>(
  events: readonly SkyEvent<Kind>[],
  kind: NoInfer<Kind>,
): number[] {
  return events.filter((event) => event.kind === kind).map((event) => event.time);
}

/** Splits `day` at each rise and set in `events`. Calls `isUpAllDay` only when there is none. */
export function splitDayAtCrossings(
  day: Span,
  events: readonly SkyEvent<string>[],
  isUpAllDay: () => boolean,
): { up: Span[]; down: Span[] } {
  const crossings = events.filter(isRiseOrSet);
  const up: Span[] = [];
  const down: Span[] = [];
  let isUp = crossings.length > 0 ? SET_KINDS.includes(crossings[0].kind) : isUpAllDay();
  let start = day.start;
  for (const end of [...crossings.map(({ time }) => time), day.end]) {
    if (end > start) (isUp ? up : down).push({ start, end });
    isUp = !isUp;
    start = end;
  }
  return { up, down };
}

export function sumDurations(spans: readonly Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}
