import type { Position } from "@/geometry";
import { clamp } from "@/numbers";
import { getNeighbours, type SeaGraph, type SeaNode } from "./graph";
import {
  getPixelDistanceKm,
  getPixelWidthKm,
  getSeaRuns,
  PIXEL_HEIGHT_KM,
  toPixel,
  type Pixel,
} from "./raster";

/** The part of the sea that is nearest to a position. */
export interface Shore {
  node: SeaNode;
  distanceKm: number;
}

export interface ShorePosition extends Position {
  /** Null inland, which includes the harbours and tidal rivers that the coastline omits. */
  shore: Shore | null;
}

const MAX_SHORE_DISTANCE_KM = 5;
const MAX_WATERFRONT_DISTANCE_KM = 2;
const MIN_CONNECTED_NODE_COUNT = 8;

/** A creek narrower than a pixel rasterises to fragments that have no route to the sea. */
function isIsolated(sea: SeaGraph, start: SeaNode): boolean {
  const visited = new Set([start]);
  for (const node of visited) {
    for (const neighbour of getNeighbours(sea, node)) visited.add(neighbour);
    if (visited.size >= MIN_CONNECTED_NODE_COUNT) return false;
  }
  return true;
}

function getBoundingBox(
  { x, y }: Pixel,
  radiusKm: number,
): Record<"west" | "east" | "south" | "north", number> {
  const rowCount = Math.ceil(radiusKm / PIXEL_HEIGHT_KM);
  const columnCount = Math.ceil(radiusKm / getPixelWidthKm(y));
  return { west: x - columnCount, east: x + columnCount, south: y - rowCount, north: y + rowCount };
}

export function findShore(sea: SeaGraph, position: Position): Shore | null {
  const origin = toPixel(position);
  const { west, east, south, north } = getBoundingBox(origin, MAX_SHORE_DISTANCE_KM);
  const candidates: Shore[] = [];
  for (let y = south; y <= north; y++) {
    for (const [start, end] of getSeaRuns(sea.raster, y, west, east)) {
      const x = clamp(origin.x, start, end - 1);
      const distanceKm = getPixelDistanceKm(origin, { x, y });
      const node = distanceKm <= MAX_SHORE_DISTANCE_KM && sea.getNode(x, y);
      if (node) candidates.push({ node, distanceKm });
    }
  }
  candidates.sort((a, b) => a.distanceKm - b.distanceKm);
  return candidates.find(({ node }) => !isIsolated(sea, node)) ?? null;
}

export function isOnWaterfront(shore: Shore | null): shore is Shore {
  return shore !== null && shore.distanceKm <= MAX_WATERFRONT_DISTANCE_KM;
}

export function hasLandWithin(sea: SeaGraph, position: Position, radiusKm: number): boolean {
  const { west, east, south, north } = getBoundingBox(toPixel(position), radiusKm);
  for (let y = south; y <= north; y++) {
    const [run] = getSeaRuns(sea.raster, y, west, east);
    if (!run || run[0] > west || run[1] < east) return true;
  }
  return false;
}

/** Throws unless there is both sea and land near a position from corrections.json. */
export function assertOnCoastline(sea: SeaGraph, label: string, position: Position): void {
  if (
    isOnWaterfront(findShore(sea, position)) &&
    hasLandWithin(sea, position, MAX_WATERFRONT_DISTANCE_KM)
  )
    return;
  throw new Error(
    `corrections.json: "${label}" at [${position.lat}, ${position.lon}] is more than ${MAX_WATERFRONT_DISTANCE_KM} km from the coastline.`,
  );
}
