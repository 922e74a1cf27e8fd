// The sun and moon as discs in an observer's sky. Angles are in radians.
import type { Position } from "@/geometry";
import { clamp } from "@/numbers";
import { along, type Track } from "@/sky/track";
import { HOUR } from "@/time";

export const DEGREE = Math.PI / 180;
export const SUN_RADIUS_KM = 695_700;
export const MOON_RADIUS_KM = 1737.4;
const EARTH_RADIUS_KM = 6378.137;
const EARTH_POLAR_RATIO = 0.996647;
const HORIZON_REFRACTION = (34 / 60) * DEGREE;

/** Fixed to the Earth, with z through the north pole. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface Viewpoint {
  place_km: Vector;
  up: Vector;
  /** Per millisecond. Neither body climbs or sinks faster here. */
  fastestClimb: number;
}

export interface Disc {
  direction: Vector;
  radius: number;
  /** Of its top above the horizon: 0 as it rises or sets. */
  clearance: number;
}

const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;
const safeAcos = (cosine: number): number => Math.acos(clamp(cosine, -1, 1));

function towards(lat: number, lon: number): Vector {
  const level = Math.cos(lat * DEGREE);
  return {
    x: level * Math.cos(lon * DEGREE),
    y: level * Math.sin(lon * DEGREE),
    z: Math.sin(lat * DEGREE),
  };
}

/** On the ellipsoid: a round Earth would move the path of totality by up to 20 km. */
export function viewpointAt({ lat, lon }: Position): Viewpoint {
  const up = towards(lat, lon);
  const reach = EARTH_RADIUS_KM / Math.hypot(up.x, up.y, EARTH_POLAR_RATIO * up.z);
  const place_km = { x: reach * up.x, y: reach * up.y, z: reach * EARTH_POLAR_RATIO ** 2 * up.z };
  const fastestClimb = ((15.1 * Math.cos(lat * DEGREE) + 0.4) * DEGREE) / HOUR;
  return { place_km, up, fastestClimb };
}

export function discOf(track: Track, radius_km: number, from: Viewpoint, progress: number): Disc {
  const overhead = towards(along(track.lat, progress), along(track.lon, progress));
  const fromCentre = along(track.distance_km, progress);
  const x = fromCentre * overhead.x - from.place_km.x;
  const y = fromCentre * overhead.y - from.place_km.y;
  const z = fromCentre * overhead.z - from.place_km.z;
  const distance = Math.hypot(x, y, z);
  const direction = { x: x / distance, y: y / distance, z: z / distance };
  const radius = radius_km / distance;
  const altitude = Math.PI / 2 - safeAcos(dot(direction, from.up));
  return { direction, radius, clearance: altitude + radius + HORIZON_REFRACTION };
}

export function separation(a: Disc, b: Disc): number {
  return safeAcos(dot(a.direction, b.direction));
}

/** How much of the area of `back` lies behind `front`: 0 to 1. */
export function hiddenFraction(back: Disc, front: Disc): number {
  const gap = separation(back, front);
  const segment = (own: number, other: number): number => {
    const halfAngle = safeAcos((gap ** 2 + own ** 2 - other ** 2) / (2 * gap * own));
    return own ** 2 * (halfAngle - Math.sin(2 * halfAngle) / 2);
  };
  const overlap = segment(back.radius, front.radius) + segment(front.radius, back.radius);
  return overlap / (Math.PI * back.radius ** 2);
}
