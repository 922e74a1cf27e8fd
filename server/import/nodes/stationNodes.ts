// Which nodes of a grid stand for a station.
import { positionAlong, type Position } from "@/geometry";
import { OFFSHORE_KM, type Station } from "@/station";
import type { Point } from "../../models/quantities";
import { movePosition, nearbyKm, offsetKm, RADIANS, type Grid, type GridNode } from "./grid";
import { crossesShore, isOnLand } from "./shoreline";

const LAND_REACH_KM = 30;
const SEA_REACH_KM = 50;
/** How far the sea may be, round a headland or out of a harbour, to give its temperature. */
const SHELTERED_WATER_REACH_KM = 30;
/** Land this close to a station is its own beach or harbour wall. */
const OWN_SHORE_KM = 2;
/** Little swell reaches a station through a narrower opening, such as a distant strait. */
const MIN_OPEN_SECTOR_DEG = 20;

export type StationNodes = Partial<Record<Point, GridNode>>;
export type NodeTest = (node: GridNode) => boolean;

function nearestFirst(nodes: readonly GridNode[], to: Position, reachKm = Infinity): GridNode[] {
  return nodes
    .map((node) => ({ node, km: nearbyKm(to, node) }))
    .filter(({ km }) => km <= reachKm)
    .sort((a, b) => a.km - b.km)
    .map(({ node }) => node);
}

function offshorePoint(station: Station): Position | null {
  const bearing = station.seawardBearing_deg;
  return bearing === null ? null : positionAlong(station, bearing, OFFSHORE_KM);
}

function isBehind(station: Station, node: GridNode): boolean {
  if (station.seawardBearing_deg === null) return false;
  const { east, north } = offsetKm(station, node);
  const bearing = station.seawardBearing_deg * RADIANS;
  return east * Math.sin(bearing) + north * Math.cos(bearing) < -OWN_SHORE_KM;
}

/**
 * Whether a sector of MIN_OPEN_SECTOR_DEG, with its apex at `origin` and one edge ending at `node`,
 * is all water. Land within `ignoredKm` of the origin does not count.
 */
function hasOpenSector(origin: Position, node: GridNode, ignoredKm: number): boolean {
  const { east, north } = offsetKm(origin, node);
  const nodeKm = Math.hypot(east, north);
  if (nodeKm <= ignoredKm) return true;

  const isRayClear = (offsetDeg: number): boolean => {
    const bearing = Math.atan2(east, north) + offsetDeg * RADIANS;
    return !crossesShore(
      movePosition(origin, bearing, ignoredKm),
      movePosition(origin, bearing, nodeKm),
    );
  };
  const isSectorClear = (widthDeg: number): boolean =>
    isRayClear(widthDeg / 2) && isRayClear(widthDeg);
  // A model's sea node can lie on real land, where a ray that is all over land crosses no shore.
  if (!isRayClear(0) || isOnLand(node)) return false;
  return [MIN_OPEN_SECTOR_DEG, -MIN_OPEN_SECTOR_DEG].some(isSectorClear);
}

/** Accepts nodes seaward of the station and open to `offshore` or, if that is null, to the station. */
function createSameSideTest(station: Station, offshore: Position | null): NodeTest {
  if (!offshore) return (node) => hasOpenSector(station, node, OWN_SHORE_KM);
  return (node) => !isBehind(station, node) && hasOpenSector(offshore, node, 0);
}

export function waveNodes(station: Station, grid: Grid, isSea: NodeTest): StationNodes {
  const sea = nearestFirst(grid.around(station, SEA_REACH_KM).filter(isSea), station, SEA_REACH_KM);
  return { waves: sea.find(createSameSideTest(station, offshorePoint(station))) };
}

export function weatherNodes(
  station: Station,
  grid: Grid,
  isSea: NodeTest,
  isIceFree: NodeTest,
): StationNodes {
  const offshore = offshorePoint(station);
  const isOnOwnSide = createSameSideTest(station, offshore);
  const nearby = grid.around(station, SEA_REACH_KM);
  const land = nearby.filter((node) => !isSea(node));
  const inFront = nearby.filter((node) => isSea(node) && !isBehind(station, node));
  const sea = nearestFirst(inFront, station, SEA_REACH_KM);
  const water = sea.filter(isIceFree);
  return {
    coast: nearestFirst(land, station, LAND_REACH_KM).at(0) ?? grid.nearest(station),
    sea: (offshore && nearestFirst(sea, offshore).find(isOnOwnSide)) ?? sea.at(0),
    water: water.find(isOnOwnSide) ?? nearestFirst(water, station, SHELTERED_WATER_REACH_KM).at(0),
  };
}

export function weatherNodesWithoutMask(station: Station, grid: Grid): StationNodes {
  return { coast: grid.nearest(station), sea: grid.nearest(offshorePoint(station) ?? station) };
}
