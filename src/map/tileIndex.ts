import { projectLatitude, projectLongitude, type WorldPoint } from "@/map/mercator";

/** The world is 2 ** zoom tiles wide. At this zoom a tile is 600 m wide at the equator. */
export const MAX_TILE_ZOOM = 16;

/** Stations that are consecutive in the index. `x` and `y` are their centroid. */
export interface StationRange extends WorldPoint {
  startIndex: number;
  count: number;
}

export interface TileIndex {
  /** Null for an empty tile. A `tileX` beyond the date line gives an `x` beyond it too. */
  getTileRange(zoom: number, tileX: number, tileY: number): StationRange | null;
  /** One range for each station of `range`. */
  splitRange(range: StationRange): StationRange[];
  /** The catalogue row of the first station of `range`. */
  getCatalogueRow(range: StationRange): number;
}

/** Inserts a zero bit before each bit of a 16-bit integer: 0b111 becomes 0b10101. */
function spreadBits(bits: number): number {
  bits = (bits | (bits << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

function getMortonCode(tileX: number, tileY: number): number {
  return spreadBits(tileX) + 2 * spreadBits(tileY);
}

/** The index of the first element that is at least `value`. */
function findLowerBound(sortedValues: Float64Array, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Sorts stations by Morton code, which makes every tile of every zoom one contiguous range.
 * Two binary searches then give a tile's count, and prefix sums its centroid, in O(log n).
 */
export function buildTileIndex(positions: {
  lats: readonly number[];
  lons: readonly number[];
}): TileIndex {
  const xs = positions.lons.map((lon) => projectLongitude(lon) % 1);
  const ys = positions.lats.map(projectLatitude);
  const stationCount = xs.length;
  const tilesPerSide = 2 ** MAX_TILE_ZOOM;

  // key = mortonCode * stationCount + row, so the sort needs no comparator callback.
  const keys = new Float64Array(stationCount);
  for (let row = 0; row < stationCount; row++) {
    const tileX = Math.floor(xs[row] * tilesPerSide);
    const tileY = Math.floor(ys[row] * tilesPerSide);
    keys[row] = getMortonCode(tileX, tileY) * stationCount + row;
  }
  keys.sort();

  const xPrefixSums = new Float64Array(stationCount + 1);
  const yPrefixSums = new Float64Array(stationCount + 1);
  for (let index = 0; index < stationCount; index++) {
    const row = keys[index] % stationCount;
    xPrefixSums[index + 1] = xPrefixSums[index] + xs[row];
    yPrefixSums[index + 1] = yPrefixSums[index] + ys[row];
  }

  const createRange = (startIndex: number, count: number, worldCopy: number): StationRange => ({
    startIndex,
    count,
    x: worldCopy + (xPrefixSums[startIndex + count] - xPrefixSums[startIndex]) / count,
    y: (yPrefixSums[startIndex + count] - yPrefixSums[startIndex]) / count,
  });

  return {
    getTileRange(zoom, tileX, tileY) {
      const worldCopy = Math.floor(tileX / 2 ** zoom);
      const keysPerTile = 4 ** (MAX_TILE_ZOOM - zoom) * stationCount;
      const firstKey = getMortonCode(tileX - worldCopy * 2 ** zoom, tileY) * keysPerTile;
      const startIndex = findLowerBound(keys, firstKey);
      const count = findLowerBound(keys, firstKey + keysPerTile) - startIndex;
      return count === 0 ? null : createRange(startIndex, count, worldCopy);
    },
    splitRange: ({ startIndex, count, x }) =>
      Array.from({ length: count }, (_, offset) =>
        createRange(startIndex + offset, 1, Math.floor(x)),
      ),
    getCatalogueRow: ({ startIndex }) => keys[startIndex] % stationCount,
  };
}
