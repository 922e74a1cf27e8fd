// Selects the gauge whose tides are shown at a place that has none.
import { distanceKm } from "@/geometry";
import type { SeaGraph, SeaNode } from "../sea/graph";
import { traverseSea } from "../sea/routes";
import { isOnWaterfront, type ShorePosition } from "../sea/shore";
import type { TideGauge } from "./loadGauges";
import { haveSimilarTides, type TideSummary } from "./predictions";
import { getAmplitude } from "./records";

/** A gauge and its distance from a place. */
export interface Candidate<Gauge = TideGauge> {
  gauge: Gauge;
  distanceKm: number;
}

export const MAX_BORROWING_DISTANCE_KM = 100;
/** A gauge this close to a place counts as the place's own. */
export const LOCAL_GAUGE_RADIUS_KM = 3;
const COMPARISON_GAUGE_COUNT = 3;
const MIN_COMPARISON_MARGIN_KM = 20;
/** Routes pass through node centroids, which lengthens them by up to about this much. */
const ROUTE_OVERESTIMATE_KM = 2;
/** A larger fortnightly constituent indicates a river or a drying harbour, with raised low waters. */
const MAX_MSF_AMPLITUDE_M = 0.15;

export function isBorrowable(gauge: TideGauge): boolean {
  return isOnWaterfront(gauge.shore) && getAmplitude(gauge.record, "MSF") <= MAX_MSF_AMPLITUDE_M;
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

/** The nearest candidate, or null if the tide varies too fast along this coast to borrow it. */
export function selectBorrowedGauge<Gauge extends TideSummary>([
  nearest,
  ...others
]: readonly Candidate<Gauge>[]): Candidate<Gauge> | null {
  if (!nearest) return null;
  if (nearest.distanceKm <= LOCAL_GAUGE_RADIUS_KM || others.length === 0) return nearest;
  const comparisonGauges = others.map(({ gauge }) => gauge);
  return haveSimilarTides(nearest.gauge, comparisonGauges) ? nearest : null;
}
