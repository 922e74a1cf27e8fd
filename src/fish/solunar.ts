import type { MoonEvent } from "@/sky/moon";
import { HOUR, type Span, spanAround } from "@/time";

/** How far a period runs either side of its event. */
export const PERIOD_REACH = { major: HOUR, minor: HOUR / 2 };

export interface SolunarPeriod extends Span {
  strength: keyof typeof PERIOD_REACH;
  event: MoonEvent;
}

export function periodAround(event: MoonEvent): SolunarPeriod {
  const strength = event.kind === "moonrise" || event.kind === "moonset" ? "minor" : "major";
  return { ...spanAround(event.time, PERIOD_REACH[strength]), strength, event };
}
