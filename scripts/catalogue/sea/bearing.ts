// Finds the seaward bearing by ray casting. A wrong bearing turns onshore wind into offshore, so
// every ambiguous case gives null.
import { angleBetween, positionAlong, wrapDegrees } from "@/geometry";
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

/** The sea as seen from a point just off one shore. */
interface View {
  viewpoint: Pixel;
  /** From the station. */
  distanceKm: number;
  /** The mean ray length, in kilometres. */
  exposure: number;
  bearing: number | null;
}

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
const OPPOSITE_SHORE_MARGIN_KM = 2;
const MIN_OPPOSITE_ANGLE = 110;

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

/** A point just off each shore that a straight line from `origin` crosses. */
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
  return viewpoints;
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

function createView(sea: SeaGraph, origin: Pixel, viewpoint: Pixel): View {
  const rayLengthsKm = RAY_BEARINGS.map((bearing) => castRay(sea, viewpoint, bearing));
  return {
    viewpoint,
    distanceKm: getPixelDistanceKm(origin, viewpoint),
    exposure: mean(rayLengthsKm),
    bearing: getMeanBearing(rayLengthsKm),
  };
}

/** On a spit or barrier island, a more exposed shore can lie just behind `view`. */
function isContradictedBy(view: View, other: View): boolean {
  if (view.bearing === null || other.bearing === null) return false;
  return (
    other.exposure > view.exposure &&
    other.distanceKm <= view.distanceKm + OPPOSITE_SHORE_MARGIN_KM &&
    angleBetween(view.bearing, other.bearing) >= MIN_OPPOSITE_ANGLE
  );
}

export function computeSeawardBearing(sea: SeaGraph, position: ShorePosition): number | null {
  if (!position.shore) return null;
  const origin = toPixel(position);
  const views = findViewpoints(sea, origin, position.shore.distanceKm + SEARCH_MARGIN_KM)
    .map((viewpoint) => createView(sea, origin, viewpoint))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const maxExposure = Math.max(...views.map(({ exposure }) => exposure));
  const view = views.find(({ exposure }) => exposure >= MIN_RELATIVE_EXPOSURE * maxExposure);
  if (!view || view.bearing === null) return null;
  if (views.some((other) => isContradictedBy(view, other))) return null;

  const reachesOpenWater =
    castRay(sea, view.viewpoint, view.bearing) >= OFFSHORE_KM / 2 &&
    isSea(sea, toPixel(positionAlong(position, view.bearing, OFFSHORE_KM)));
  return reachesOpenWater ? view.bearing : null;
}
