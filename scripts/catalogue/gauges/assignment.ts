import { distanceKm } from "@/geometry";
import { SAME_NAME_RADIUS_KM, type NamedPosition } from "../duplicates";
import { isOnWaterfront, type ShorePosition } from "../sea/shore";
import type { Site } from "../sites";
import type { SpatialIndex } from "../spatialIndex";
import {
  isBorrowable,
  LOCAL_GAUGE_RADIUS_KM,
  selectBorrowedGauge,
  type Candidate,
} from "./borrowing";
import type { TideGauge } from "./loadGauges";
import { startsWithTownName } from "./names";

/**
 * The gauge of a town on a harbour or tidal river that the coastline omits. No water route exists
 * there, so the gauge must be in the town or named after it, and closer than the sea.
 */
export function findInlandGauge(
  place: NamedPosition & ShorePosition,
  gaugeIndex: SpatialIndex<TideGauge>,
): Candidate | undefined {
  // A waterfront place shows the tides of its beach, not of the lagoon behind it.
  const localRadiusKm = isOnWaterfront(place.shore) ? 0 : LOCAL_GAUGE_RADIUS_KM;
  return gaugeIndex
    .findNear(place, { radiusKm: place.shore?.distanceKm ?? SAME_NAME_RADIUS_KM })
    .map((gauge) => ({ gauge, distanceKm: distanceKm(place, gauge) }))
    .find(
      (candidate) =>
        startsWithTownName(candidate.gauge.name, place.name) ||
        (!isBorrowable(candidate.gauge) && candidate.distanceKm <= localRadiusKm),
    );
}

/** The gauge whose tides `site` shows. `candidates` are its nearest gauges by water. */
export function assignGauge(
  site: Site,
  candidates: readonly Candidate[],
  gaugeIndex: SpatialIndex<TideGauge>,
): Candidate | null {
  if (site.ownGauge) return { gauge: site.ownGauge, distanceKm: 0 };
  const [nearest] = candidates;
  if (
    nearest &&
    nearest.distanceKm <= SAME_NAME_RADIUS_KM &&
    startsWithTownName(nearest.gauge.name, site.name)
  )
    return nearest;
  return findInlandGauge(site, gaugeIndex) ?? selectBorrowedGauge(candidates);
}
