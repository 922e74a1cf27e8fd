// A model ranks its swells by height at each step, so "swell 1" may be another system by the next.
import type { WaveTrain } from "@/forecastSchema";
import { angleBetween, blendBearings } from "@/geometry";

// How far one swell can change between two steps.
const MOST_TURN_DEG = 45;
const MOST_PERIOD_CHANGE = 0.2;

/** 0 for the same period and direction; above 1 they are different swells. */
function unlikeness(a: WaveTrain, b: WaveTrain): number {
  const periodChange = Math.abs(a.period_s - b.period_s) / Math.max(a.period_s, b.period_s);
  const turn = angleBetween(a.dir_deg, b.dir_deg);
  return Math.max(periodChange / MOST_PERIOD_CHANGE, turn / MOST_TURN_DEG);
}

export function blendTrains(from: WaveTrain, to: WaveTrain, fraction: number): WaveTrain {
  return {
    height_m: from.height_m + (to.height_m - from.height_m) * fraction,
    period_s: from.period_s + (to.period_s - from.period_s) * fraction,
    dir_deg: blendBearings(from.dir_deg, to.dir_deg, fraction),
  };
}

/** The nearer step's swells, each moved towards the same swell at the farther step if it is there. */
export function blendSwells(
  nearer: readonly WaveTrain[],
  farther: readonly WaveTrain[],
  fraction: number,
): WaveTrain[] {
  const pairs = nearer
    .flatMap((from) => farther.map((to) => ({ from, to, unlikeness: unlikeness(from, to) })))
    .filter((pair) => pair.unlikeness <= 1)
    .sort((a, b) => a.unlikeness - b.unlikeness);

  const blended = new Map<WaveTrain, WaveTrain>();
  const taken = new Set<WaveTrain>();
  for (const { from, to } of pairs) {
    if (blended.has(from) || taken.has(to)) continue;
    blended.set(from, blendTrains(from, to, fraction));
    taken.add(to);
  }
  return nearer.map((swell) => blended.get(swell) ?? swell);
}
