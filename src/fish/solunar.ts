import type { MoonEvent } from "@/sky/moon";
import { isRiseOrSet } from "@/sky/skyEvent";
import { HOUR, type Span, spanAround } from "@/time";

/** How far a period runs either side of its event. */
export const PERIOD_REACH = { major: HOUR, minor: HOUR / 2 };

export interface SolunarPeriod extends Span {
  strength: keyof typeof PERIOD_REACH;
  event: MoonEvent;
}

export function periodAround(event: MoonEvent): SolunarPeriod {
  const strength = isRiseOrSet(event) ? "minor" : "major";
  return { ...spanAround(event.time, PERIOD_REACH[strength]), strength, event };
}

/** Adds `margin` milliseconds to both ends of `span`. */
export function expandSpan(span: Span, margin: number): Span {
  return { start: span.start - margin, end: span.end + margin };
}
