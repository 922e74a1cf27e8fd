// Tide statistics of a gauge, computed from the predictions that the server returns.
import { mean, roundTo } from "@/numbers";
import { dayRange, isAlmostTideless } from "@/tides/coefficient";
import { contains, DAY, MINUTE, type Span } from "@/time";
import { predictTurnsAround } from "../../../server/tides/predictTurns";

export interface TideSummary {
  springRange_m: number;
  highWaterTimes: number[];
}

/** The spring-neap period. */
const FORTNIGHT = 14.7653 * DAY;
const FORTNIGHT_COUNT = 25;
/**
 * A neap tide, so that each fortnight contains exactly one spring tide. In this year ranges are at
 * their mean over the Moon's 18.6-year nodal cycle.
 */
const START = Date.UTC(2029, 0, 9);
const COMPARISON_SPAN: Span = { start: START + FORTNIGHT, end: START + 3 * FORTNIGHT };

const DEFAULT_TOLERANCE_MIN = 30;
const MAX_RANGE_RATIO = 2;

export function summariseTides(gaugeId: string): TideSummary {
  const turns = predictTurnsAround(gaugeId, {
    start: START,
    end: START + FORTNIGHT_COUNT * FORTNIGHT,
  });
  const maxRanges = Array.from({ length: FORTNIGHT_COUNT }, (_, index) => {
    const start = START + index * FORTNIGHT;
    return dayRange(turns, { start, end: start + FORTNIGHT }) ?? 0;
  });
  return {
    springRange_m: roundTo(mean(maxRanges), 2),
    highWaterTimes: turns.filter(({ type }) => type === "HIGH").map(({ time }) => time),
  };
}

/** For each high water of `gauge` in one lunar month, the minutes to the nearest one of `other`. */
export function getHighWaterDifferences(gauge: TideSummary, other: TideSummary): number[] {
  return gauge.highWaterTimes
    .filter((time) => contains(COMPARISON_SPAN, time))
    .map((time) => {
      const nextIndex = other.highWaterTimes.findIndex((otherTime) => otherTime >= time);
      const next = other.highWaterTimes[nextIndex] ?? Infinity;
      const previous = other.highWaterTimes[nextIndex - 1] ?? -Infinity;
      return Math.min(next - time, time - previous) / MINUTE;
    });
}

/** Whether `gauge` is close to `others`, on average, in both high-water time and range. */
export function haveSimilarTides(
  gauge: TideSummary,
  others: readonly TideSummary[],
  tolerance_min = DEFAULT_TOLERANCE_MIN,
): boolean {
  // Where every gauge has almost no tide, the app says so and the times do not matter.
  if ([gauge, ...others].every(({ springRange_m }) => isAlmostTideless(springRange_m))) return true;
  const timeDifferences = others.flatMap((other) => getHighWaterDifferences(gauge, other));
  const rangeRatios = others
    .map((other) => other.springRange_m / gauge.springRange_m)
    .map((ratio) => Math.max(ratio, 1 / ratio));
  return mean(timeDifferences) <= tolerance_min && mean(rangeRatios) <= MAX_RANGE_RATIO;
}
