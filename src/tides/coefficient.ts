import { clamp, roundTo } from "@/numbers";
import type { TideTurn } from "@/tidesSchema";
import { overlaps, type Span } from "@/time";

export type CoefficientBand = "weak" | "medium" | "strong" | "very strong";

const LEAST_SPRING_RANGE_M = 0.1;

/**
 * The largest step between consecutive turns that overlaps the day. Steps across midnight count, so
 * `turns` should reach one turn beyond each end of the day.
 */
export function dayRange(turns: readonly TideTurn[], day: Span): number | null {
  let range: number | null = null;
  for (let index = 1; index < turns.length && turns[index - 1].time < day.end; index++) {
    const from = turns[index - 1];
    const to = turns[index];
    if (overlaps({ start: from.time, end: to.time }, day)) {
      range = Math.max(range ?? 0, roundTo(Math.abs(to.height_m - from.height_m), 2));
    }
  }
  return range;
}

/** False for a station with no gauge, where the tide is unknown rather than small. */
export function isAlmostTideless(meanSpringRange_m: number | null): boolean {
  return meanSpringRange_m !== null && meanSpringRange_m < LEAST_SPRING_RANGE_M;
}

export function dayCoefficient(
  turns: readonly TideTurn[],
  day: Span,
  meanSpringRange_m: number | null,
): number | null {
  if (meanSpringRange_m === null || isAlmostTideless(meanSpringRange_m)) return null;
  const range = dayRange(turns, day);
  return range === null ? null : clamp(Math.round((100 * range) / meanSpringRange_m), 20, 120);
}

export function coefficientBand(coefficient: number): CoefficientBand {
  if (coefficient < 45) return "weak";
  if (coefficient < 70) return "medium";
  return coefficient < 90 ? "strong" : "very strong";
}
