// The simplified shoreline that the model import uses.
import { writeFileSync } from "node:fs";
import simplify from "simplify-js";
import { nearbyKm } from "../../server/import/nodes/grid";
import { SHORELINE_FILE, UNITS_PER_DEGREE } from "../../server/import/nodes/shoreline";
import type { Ring } from "./sea/coastline";

const SIMPLIFY_TOLERANCE_DEG = 0.005;
/** Swell refracts around smaller islands, so they do not shelter a station. */
const MIN_ISLAND_DIAMETER_KM = 3;
/** Short polylines have small bounding boxes, which keeps the spatial index selective. */
const SEGMENTS_PER_POLYLINE = 16;

type Point = { x: number; y: number };

function isIslet(ring: Ring): boolean {
  const positions = ring.map(([lon, lat]) => ({ lat, lon }));
  return positions.every((from) =>
    positions.every((to) => nearbyKm(from, to) < MIN_ISLAND_DIAMETER_KM),
  );
}

/** Returns [x0, y0, dx1, dy1, ...] in integer units of 1 / UNITS_PER_DEGREE. */
function encodeDeltas(points: readonly Point[]): number[] {
  const coordinates = points
    .flatMap(({ x, y }) => [x, y])
    .map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return coordinates.map((value, index) => value - (coordinates[index - 2] ?? 0));
}

function encodeRing(ring: Ring): number[][] {
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    SIMPLIFY_TOLERANCE_DEG,
    true,
  );
  const polylines: number[][] = [];
  for (let start = 0; start < points.length - 1; start += SEGMENTS_PER_POLYLINE) {
    polylines.push(encodeDeltas(points.slice(start, start + SEGMENTS_PER_POLYLINE + 1)));
  }
  return polylines;
}

/** Writes SHORELINE_FILE and returns its polyline count. */
export function buildShoreline(coastline: readonly Ring[]): number {
  const polylines = coastline.filter((ring) => !isIslet(ring)).flatMap(encodeRing);
  // One polyline a line: a single 4 MB line stalls line-based tools such as git grep.
  writeFileSync(SHORELINE_FILE, JSON.stringify(polylines).replaceAll("],[", "],\n["));
  return polylines.length;
}
