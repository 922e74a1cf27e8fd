import type { Hour } from "@/forecast/hours";
import type { WaveTrain } from "@/forecastSchema";
import { roundTo } from "@/numbers";
import { leavesShore } from "@/surf/shore";
import { mostPowerfulFirst } from "@/waves";

export const TREND_HOURS = 6;
const TREND_LEAST_M = 0.2;
const TREND_LEAST_SHARE = 0.15;

export type SwellKind = "chop" | "wind swell" | "medium period" | "groundswell" | "long period";

export interface Train extends WaveTrain {
  role: "swell" | "heading away" | "wind sea";
}

export interface Trend {
  change: "building" | "steady" | "dropping";
  /** The lead swell's height after `TREND_HOURS`. */
  to_m: number;
}

/** Goes by the period as displayed, so that "12 s" is never called medium. */
export function swellKind(period_s: number): SwellKind {
  const shown = Math.round(period_s);
  if (shown < 6) return "chop";
  if (shown < 9) return "wind swell";
  if (shown < 12) return "medium period";
  return shown < 15 ? "groundswell" : "long period";
}

/** An hour's swells and its wind sea, most powerful first. */
export function rankedTrains(
  { swells, windSea }: Pick<Hour, "swells" | "windSea">,
  seaward: number | null,
): Train[] {
  const trains = swells.map((swell): Train => {
    const isLeaving = seaward !== null && leavesShore(swell.dir_deg, seaward);
    return { ...swell, role: isLeaving ? "heading away" : "swell" };
  });
  if (windSea) trains.push({ ...windSea, role: "wind sea" });
  return mostPowerfulFirst(trains);
}

export function leadSwell(ranked: readonly Train[]): Train | null {
  return ranked.find((train) => train.role === "swell") ?? null;
}

export function swellTrend(from_m: number | null, to_m: number | null): Trend | null {
  if (from_m === null || to_m === null) return null;
  // Rounded, since 1.2 − 1 falls just short of 0.2 in floating point.
  const step = roundTo(Math.abs(to_m - from_m), 4);
  const least = Math.max(TREND_LEAST_M, roundTo(from_m * TREND_LEAST_SHARE, 4));
  if (step < least) return { change: "steady", to_m };
  return { change: to_m > from_m ? "building" : "dropping", to_m };
}
