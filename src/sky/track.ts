import { type Position, wrapDegrees } from "@/geometry";

/** Where a body stands overhead, and its distance from the Earth's centre. */
export interface Overhead extends Position {
  distance_km: number;
}

/** A body at the start, middle and end of a day or less. Longitudes run on past ±180. */
export type Track = Record<keyof Overhead, number[]>;

export function trackThrough(points: readonly Overhead[]): Track {
  const [start, middle, end] = points.map(({ lon }) => lon);
  // The Earth turns, so a body always moves west.
  const westOf = (from: number, to: number): number => from - wrapDegrees(from - to);
  return {
    lat: points.map(({ lat }) => lat),
    lon: [start, westOf(start, middle), westOf(westOf(start, middle), end)],
    distance_km: points.map(({ distance_km }) => distance_km),
  };
}

/** The parabola through a track's three values. `progress` runs from −1 to 1. */
export function along(values: readonly number[], progress: number): number {
  const slope = (values[2] - values[0]) / 2;
  const bend = (values[2] + values[0]) / 2 - values[1];
  return values[1] + progress * (slope + progress * bend);
}
