import { distanceKm, type Position } from "@/geometry";
import type { Station } from "@/station";
import { stationAt, stationPositions, type PositionColumns } from "@/stations/catalogue";

export interface NearbyStation {
  station: Station;
  distance_km: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

function haversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance from `origin`, in degrees of arc. */
function getArcDegrees(origin: Position, lat: number, lon: number): number {
  const cosines = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(lat * RADIANS_PER_DEGREE);
  const sum = haversine(lat - origin.lat) + cosines * haversine(lon - origin.lon);
  return (2 * Math.asin(Math.sqrt(Math.min(1, sum)))) / RADIANS_PER_DEGREE;
}

/** The largest longitude difference of any point within `arc` degrees of `origin`. */
function getMaxLonDifference(origin: Position, arc: number): number {
  if (arc + Math.abs(origin.lat) >= 90) return 180;
  const sine = Math.sin(arc * RADIANS_PER_DEGREE) / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return Math.asin(sine) / RADIANS_PER_DEGREE;
}

/**
 * The `count` rows nearest to `origin`, nearest first. One pass with a shrinking bounding box is
 * faster than building a spatial index for a query that runs about once per session.
 */
export function findNearestRows(
  { lats, lons }: PositionColumns,
  origin: Position,
  count: number,
): number[] {
  const { lat, lon } = origin;
  const nearest: { row: number; arc: number }[] = [];
  let south = -90;
  let north = 90;
  let maxLonDifference = 180;
  const rowCount = lats.length;
  for (let row = 0; row < rowCount; row++) {
    const rowLat = lats[row];
    if (rowLat < south || rowLat > north) continue;
    const rowLon = lons[row];
    const lonDifference = rowLon > lon ? rowLon - lon : lon - rowLon;
    if (lonDifference > maxLonDifference && 360 - lonDifference > maxLonDifference) continue;

    const arc = getArcDegrees(origin, rowLat, rowLon);
    let index = nearest.length;
    while (index > 0 && nearest[index - 1].arc > arc) index--;
    if (index >= count) continue;
    nearest.splice(index, 0, { row, arc });
    if (nearest.length <= count) continue;

    nearest.pop();
    const maxArc = nearest[count - 1].arc;
    south = lat - maxArc;
    north = lat + maxArc;
    maxLonDifference = getMaxLonDifference(origin, maxArc);
  }
  return nearest.map(({ row }) => row);
}

/** Nearest first. */
export function nearestStations(position: Position, count: number): NearbyStation[] {
  return findNearestRows(stationPositions(), position, count)
    .map(stationAt)
    .map((station) => ({ station, distance_km: distanceKm(position, station) }));
}
