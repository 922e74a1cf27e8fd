import { wrapDegrees, type Position } from "@/geometry";
import { clamp } from "@/numbers";

/** Web Mercator coordinates in a unit square: x runs east from the date line, and y runs south. */
export interface WorldPoint {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85;

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

export function projectPosition({ lat, lon }: Position): WorldPoint {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

/** `x` may lie outside [0, 1), since the world repeats to the east and west. */
export function unprojectPoint({ x, y }: WorldPoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(x * 360) - 180,
  };
}
