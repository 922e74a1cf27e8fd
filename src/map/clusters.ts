import { projectPosition, unprojectPoint, type WorldPoint } from "@/map/mercator";
import { MAX_TILE_ZOOM, type StationRange, type TileIndex } from "@/map/tileIndex";
import { getWorldSize, type Viewport } from "@/map/viewport";
import type { MapRegion } from "@/mapSurface";
import { clamp } from "@/numbers";
import { TOUCH_TARGET } from "@/ui/theme";

export const MAX_MARKERS = 150;
/** In points. Markers are at least this far apart. */
const CLUSTER_RADIUS = 56;
const RADIUS_GROWTH_FACTOR = 1.25;
/** In points beyond each edge, so that a short pan reveals no empty strip. */
const OVERSCAN = 60;
/** From this world size, about 10 m a point, every station has its own pin. */
const UNCLUSTERED_WORLD_SIZE = 2 ** 22;

/** One marker: a station's pin when `count` is 1. */
export interface Cluster extends WorldPoint {
  count: number;
  ranges: StationRange[];
}

/** The non-empty tiles in view, at the zoom whose tiles are no wider than `radius`. */
function getVisibleRanges(index: TileIndex, viewport: Viewport, radius: number): StationRange[] {
  const zoom = clamp(Math.ceil(-Math.log2(radius)), 0, MAX_TILE_ZOOM);
  const tilesPerSide = 2 ** zoom;
  const centre = projectPosition(viewport.region);
  const halfWidth = (viewport.width / 2 + OVERSCAN) / getWorldSize(viewport);
  const halfHeight = (viewport.height / 2 + OVERSCAN) / getWorldSize(viewport);

  const getTile = (coordinate: number): number => Math.floor(coordinate * tilesPerSide);
  const minTileX = getTile(centre.x - halfWidth);
  // At most one copy of the world, so that no station is counted twice.
  const maxTileX = Math.min(getTile(centre.x + halfWidth), minTileX + tilesPerSide - 1);
  const minTileY = Math.max(getTile(centre.y - halfHeight), 0);
  const maxTileY = Math.min(getTile(centre.y + halfHeight), tilesPerSide - 1);

  const ranges: StationRange[] = [];
  for (let tileY = minTileY; tileY <= maxTileY; tileY++) {
    for (let tileX = minTileX; tileX <= maxTileX; tileX++) {
      const range = index.getTileRange(zoom, tileX, tileY);
      if (range) ranges.push(range);
    }
  }
  return zoom === MAX_TILE_ZOOM ? ranges.flatMap(index.splitRange) : ranges;
}

/** Greedy clustering: the largest ranges keep their positions and absorb those within `radius`. */
function mergeRanges(ranges: StationRange[], radius: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (const range of ranges.sort((a, b) => b.count - a.count || a.startIndex - b.startIndex)) {
    const neighbour = clusters.find(({ x, y }) => Math.hypot(x - range.x, y - range.y) < radius);
    if (neighbour) {
      neighbour.count += range.count;
      neighbour.ranges.push(range);
    } else {
      clusters.push({ x: range.x, y: range.y, count: range.count, ranges: [range] });
    }
  }
  return clusters;
}

/** Lays a cluster out as a row of pins, since no zoom separates stations that share a position. */
function expandCluster(cluster: Cluster, spacing: number): Cluster[] {
  const ranges = cluster.ranges.sort((a, b) => a.x - b.x);
  const firstX = cluster.x - ((ranges.length - 1) / 2) * spacing;
  return ranges.map((range, index) => ({
    x: firstX + index * spacing,
    y: range.y,
    count: range.count,
    ranges: [range],
  }));
}

/** At most MAX_MARKERS clusters, which together hold each station in the viewport once. */
export function getClusters(index: TileIndex, viewport: Viewport): Cluster[] {
  // Rounding to quarter zoom levels keeps clusters stable when a pan changes `lonSpan` slightly.
  const worldSize = 2 ** (Math.round(4 * Math.log2(getWorldSize(viewport))) / 4);
  for (let radius = CLUSTER_RADIUS / worldSize; ; radius *= RADIUS_GROWTH_FACTOR) {
    let clusters = mergeRanges(getVisibleRanges(index, viewport, radius), radius);
    if (worldSize >= UNCLUSTERED_WORLD_SIZE) {
      clusters = clusters.flatMap((cluster) => expandCluster(cluster, TOUCH_TARGET / worldSize));
    }
    if (clusters.length <= MAX_MARKERS) return clusters;
  }
}

/** The region that fits the cluster's stations, at least one zoom level closer than `viewport`. */
export function getExpansionRegion(
  index: TileIndex,
  cluster: Cluster,
  viewport: Viewport,
): MapRegion {
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of cluster.ranges.flatMap(index.splitRange)) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  const fittedWorldSize = Math.min(
    (viewport.width - 2 * TOUCH_TARGET) / (maxX - minX),
    (viewport.height - 2 * TOUCH_TARGET) / (maxY - minY),
    UNCLUSTERED_WORLD_SIZE,
  );
  const worldSize = Math.max(fittedWorldSize, 2 * getWorldSize(viewport));
  const centre = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  return { ...centre, lonSpan: (viewport.width * 360) / worldSize };
}
