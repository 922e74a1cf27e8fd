import { turnBetween, type Position } from "@/geometry";

export interface GridNode extends Position {
  /** Its place in a field's values. */
  index: number;
}

export interface Grid {
  /** Between neighbouring rows. */
  spacing_km: number;
  /** Undefined outside the grid. */
  nearest(position: Position): GridNode | undefined;
  /** Every node within `km` and perhaps a few more, in no order. */
  around(position: Position, km: number): GridNode[];
  /** How far the axes of the wind components are turned from east and north: anticlockwise, in radians. */
  windRotation?(index: number): number;
}

export const KM_PER_DEGREE = 111.195;
export const RADIANS = Math.PI / 180;

/** Treats the Earth as flat, which holds between a station and its nodes and is much quicker. */
export function offsetKm(from: Position, to: Position): { east: number; north: number } {
  const narrowing = Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  return {
    east: turnBetween(from.lon, to.lon) * KM_PER_DEGREE * narrowing,
    north: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}

export function nearbyKm(from: Position, to: Position): number {
  const { east, north } = offsetKm(from, to);
  return Math.sqrt(east * east + north * north);
}

/** The inverse of `offsetKm`. `bearing` is in radians. */
export function movePosition(from: Position, bearing: number, km: number): Position {
  const lat = from.lat + (km * Math.cos(bearing)) / KM_PER_DEGREE;
  const kmPerLonDegree = KM_PER_DEGREE * Math.cos(((from.lat + lat) / 2) * RADIANS);
  return { lat, lon: from.lon + (km * Math.sin(bearing)) / kmPerLonDegree };
}
