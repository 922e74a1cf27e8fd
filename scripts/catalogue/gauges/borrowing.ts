// Selects the gauge whose tides are shown at a place that has none.
import { distanceKm } from "@/geometry";
import { isAlmostTideless } from "@/tides/coefficient";
import type { SeaGraph, SeaNode } from "../sea/graph";
import { traverseSea } from "../sea/routes";
import { isOnWaterfront, type ShorePosition } from "../sea/shore";
import type { TideGauge } from "./loadGauges";
import { haveSimilarTides, type TideSummary } from "./predictions";

/** A gauge and its distance from a place. */
export interface Candidate<Gauge = TideGauge> {
  gauge: Gauge;
  distanceKm: number;
}

export const MAX_BORROWING_DISTANCE_KM = 100;
export const LOCAL_GAUGE_RADIUS_KM = 3;
/** A local gauge is compared with gauges many times as distant, so it may differ more. */
const LOCAL_TOLERANCE_MIN = 60;
const MAX_MICROTIDAL_RANGE_M = 0.2;
const MAX_MICROTIDAL_DISTANCE_KM = 25;
const COMPARISON_GAUGE_COUNT = 3;
const MIN_COMPARISON_MARGIN_KM = 20;
/** Routes pass through node centroids, which lengthens them by up to about this much. */
const ROUTE_OVERESTIMATE_KM = 2;
/** NOAA's domestic positions are precise, so a gauge further from the sea is in unmapped water. */
const MAX_US_SHORE_DISTANCE_KM = 0.5;

/** False for a gauge in a creek or lagoon, whose water routes would start from the wrong shore. */
export function isBorrowable({ record, shore }: TideGauge): boolean {
  if (!isOnWaterfront(shore)) return false;
  if (record.country_code !== "US") return true;
  return shore.distanceKm <= MAX_US_SHORE_DISTANCE_KM && !record.name.includes("(Inside)");
}

function getSearchRadiusKm([nearest]: readonly Candidate<unknown>[]): number {
  if (!nearest || nearest.distanceKm > MAX_BORROWING_DISTANCE_KM) return MAX_BORROWING_DISTANCE_KM;
  return Math.max(2 * nearest.distanceKm, nearest.distanceKm + MIN_COMPARISON_MARGIN_KM);
}

/**
 * Returns a function that finds the gauge nearest to a position by water, followed by the gauges
 * close enough to check it against. A gauge is never a candidate for itself.
 */
export function createCandidateFinder<Gauge extends ShorePosition>(
  sea: SeaGraph,
  gauges: readonly Gauge[],
): (position: ShorePosition) => Candidate<Gauge>[] {
  const gaugesByNode = new Map<SeaNode, Gauge[]>();
  for (const gauge of gauges) {
    const node = gauge.shore?.node;
    if (node) gaugesByNode.set(node, [...(gaugesByNode.get(node) ?? []), gauge]);
  }

  return (position) => {
    if (!position.shore) return [];
    const candidates: Candidate<Gauge>[] = [];
    for (const { node, lengthKm } of traverseSea(sea, position.shore.node)) {
      const routeKm = lengthKm - ROUTE_OVERESTIMATE_KM;
      const lastCandidateKm = candidates[COMPARISON_GAUGE_COUNT]?.distanceKm ?? Infinity;
      if (routeKm > Math.min(getSearchRadiusKm(candidates), lastCandidateKm)) break;
      for (const gauge of gaugesByNode.get(node) ?? []) {
        if (gauge === position) continue;
        candidates.push({ gauge, distanceKm: Math.max(routeKm, distanceKm(position, gauge)) });
        candidates.sort((a, b) => a.distanceKm - b.distanceKm);
      }
    }
    const radiusKm = getSearchRadiusKm(candidates);
    return candidates
      .slice(0, 1 + COMPARISON_GAUGE_COUNT)
      .filter((candidate) => candidate.distanceKm <= radiusKm);
  };
}

/** A very small tide indicates an amphidromic point, around which high-water times change fast. */
function isDistantMicrotide(candidate: Candidate<TideSummary>): boolean {
  const { springRange_m } = candidate.gauge;
  const isMicrotidal = !isAlmostTideless(springRange_m) && springRange_m < MAX_MICROTIDAL_RANGE_M;
  return isMicrotidal && candidate.distanceKm > MAX_MICROTIDAL_DISTANCE_KM;
}

/** The nearest candidate, or null if the tide varies too fast along this coast to borrow it. */
export function selectBorrowedGauge<Gauge extends TideSummary>([
  nearest,
  ...others
]: readonly Candidate<Gauge>[]): Candidate<Gauge> | null {
  if (!nearest) return null;
  if (others.length === 0) return isDistantMicrotide(nearest) ? null : nearest;
  const comparisonGauges = others.map(({ gauge }) => gauge);
  const tolerance_min =
    nearest.distanceKm <= LOCAL_GAUGE_RADIUS_KM ? LOCAL_TOLERANCE_MIN : undefined;
  return haveSimilarTides(nearest.gauge, comparisonGauges, tolerance_min) ? nearest : null;
}
