// Finds the seaward bearing by ray casting. A wrong bearing turns onshore wind into offshore, so
// every ambiguous case gives null.
import { positionAlong, wrapDegrees } from "@/geometry";
import { mean } from "@/numbers";
import { OFFSHORE_KM } from "@/station";
import type { SeaGraph } from "./graph";
import {
  getPixelDistanceKm,
  getPixelWidthKm,
  PIXEL_HEIGHT_KM,
  toPixel,
  type Pixel,
} from "./raster";
import type { ShorePosition } from "./shore";

const RADIANS_PER_DEGREE = Math.PI / 180;
const RAY_BEARINGS = Array.from({ length: 36 }, (_, index) => index * 10);
const SEARCH_BEARINGS = RAY_BEARINGS.filter((bearing) => bearing % 20 === 0);
const STEP_KM = 0.1;
/** A ray's step grows to this fraction of its length. */
const STEP_GROWTH = 0.03;
/** Long enough to distinguish the ocean from a wide sound. */
const MAX_RAY_LENGTH_KM = 80;
/** How far beyond the nearest shore to search for a more exposed one. */
const SEARCH_MARGIN_KM = 4;
const VIEWPOINT_OFFSET_STEPS = 3;
/** A headland is always the most exposed, so a nearer shore with this fraction of it is preferred. */
const MIN_RELATIVE_EXPOSURE = 0.55;
const MIN_OPEN_RAY_COUNT = 4;
/** The mean resultant length is 1 when all open water is in one direction, and 0 on a lone rock. */
const MIN_RESULTANT_LENGTH = 0.35;

function createRay({ x, y }: Pixel, bearing: number): (distanceKm: number) => Pixel {
  const columnsPerKm = Math.sin(bearing * RADIANS_PER_DEGREE) / getPixelWidthKm(y);
  const rowsPerKm = Math.cos(bearing * RADIANS_PER_DEGREE) / PIXEL_HEIGHT_KM;
  return (km) => ({ x: Math.round(x + columnsPerKm * km), y: Math.round(y + rowsPerKm * km) });
}

function isSea(sea: SeaGraph, { x, y }: Pixel): boolean {
  return sea.getNode(x, y) !== undefined;
}

/** The distance to land, in kilometres. */
function castRay(sea: SeaGraph, origin: Pixel, bearing: number): number {
  const getPixel = createRay(origin, bearing);
  for (let km = STEP_KM; km < MAX_RAY_LENGTH_KM; km += Math.max(STEP_KM, km * STEP_GROWTH)) {
    if (!isSea(sea, getPixel(km))) return km;
  }
  return MAX_RAY_LENGTH_KM;
}

/** A point just off each shore that a straight line from `origin` crosses, nearest first. */
function findViewpoints(sea: SeaGraph, origin: Pixel, radiusKm: number): Pixel[] {
  const viewpoints: Pixel[] = [];
  for (const bearing of SEARCH_BEARINGS) {
    const getPixel = createRay(origin, bearing);
    let seaStepCount = 0;
    for (let km = 0; km < radiusKm; km += STEP_KM) {
      const pixel = getPixel(km);
      seaStepCount = isSea(sea, pixel) ? seaStepCount + 1 : 0;
      if (seaStepCount === VIEWPOINT_OFFSET_STEPS) viewpoints.push(pixel);
    }
  }
  return viewpoints.sort((a, b) => getPixelDistanceKm(origin, a) - getPixelDistanceKm(origin, b));
}

/** The circular mean of RAY_BEARINGS, weighted by the square root of each ray's length. */
function getMeanBearing(rayLengthsKm: readonly number[]): number | null {
  if (rayLengthsKm.filter((km) => km >= OFFSHORE_KM).length < MIN_OPEN_RAY_COUNT) return null;
  const weights = rayLengthsKm.map(Math.sqrt);
  const angles = RAY_BEARINGS.map((bearing) => bearing * RADIANS_PER_DEGREE);
  const east = mean(angles.map((angle, index) => weights[index] * Math.sin(angle)));
  const north = mean(angles.map((angle, index) => weights[index] * Math.cos(angle)));
  if (Math.hypot(east, north) < MIN_RESULTANT_LENGTH * mean(weights)) return null;
  return wrapDegrees(Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE));
}

export function computeSeawardBearing(sea: SeaGraph, position: ShorePosition): number | null {
  if (!position.shore) return null;
  const radiusKm = position.shore.distanceKm + SEARCH_MARGIN_KM;
  const views = findViewpoints(sea, toPixel(position), radiusKm).map((viewpoint) => {
    const rayLengthsKm = RAY_BEARINGS.map((bearing) => castRay(sea, viewpoint, bearing));
    return { viewpoint, rayLengthsKm, exposure: mean(rayLengthsKm) };
  });
  const maxExposure = Math.max(...views.map(({ exposure }) => exposure));
  const view = views.find(({ exposure }) => exposure >= MIN_RELATIVE_EXPOSURE * maxExposure);
  if (!view) return null;
  const bearing = getMeanBearing(view.rayLengthsKm);
  if (bearing === null) return null;

  const reachesOpenWater =
    castRay(sea, view.viewpoint, bearing) >= OFFSHORE_KM / 2 &&
    isSea(sea, toPixel(positionAlong(position, bearing, OFFSHORE_KM)));
  return reachesOpenWater ? bearing : null;
}
