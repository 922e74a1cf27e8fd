import { computeDestinationPoint, getDistance } from "geolib";

export interface Position {
  lat: number;
  lon: number;
}

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

export function distanceKm(from: Position, to: Position): number {
  return getDistance(from, to) / 1000;
}

export function positionAlong(from: Position, bearing: number, km: number): Position {
  const { latitude, longitude } = computeDestinationPoint(from, km * 1000, bearing);
  return { lat: latitude, lon: longitude };
}

/** From 0 up to, but not including, 360. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shorter turn from one bearing to another: −180 to 180, clockwise positive. */
export function turnBetween(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}

/** 0 to 180. */
export function angleBetween(a: number, b: number): number {
  return Math.abs(turnBetween(a, b));
}

/** Goes round the shorter arc: halfway from 350° to 10° is 0°. */
export function blendBearings(from: number, to: number, fraction: number): number {
  return wrapDegrees(from + turnBetween(from, to) * fraction);
}

export function compassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(wrapDegrees(bearing) / 22.5) % 16];
}
