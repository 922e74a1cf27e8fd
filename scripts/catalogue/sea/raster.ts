// A run-length encoded land/sea raster of the world, with pixels of 0.001° (111 m of latitude).
import type { Position } from "@/geometry";
import type { Ring } from "./coastline";

export interface Pixel {
  x: number;
  y: number;
}

/** For each row, the sorted columns where it crosses the coastline. Each row starts at sea. */
export type SeaRaster = Int32Array[];

/** Consecutive sea pixels of one row. `end` is exclusive. */
type SeaRun = [start: number, end: number];

const PIXELS_PER_DEGREE = 1000;
export const COLUMN_COUNT = 360 * PIXELS_PER_DEGREE;
const ROW_COUNT = 180 * PIXELS_PER_DEGREE;
export const PIXEL_HEIGHT_KM = 111.195 / PIXELS_PER_DEGREE;

const toColumn = (lon: number): number => (lon + 180) * PIXELS_PER_DEGREE;
const toRow = (lat: number): number => (lat + 90) * PIXELS_PER_DEGREE;

export function toPixel({ lat, lon }: Position): Pixel {
  return { x: Math.round(toColumn(lon)), y: Math.round(toRow(lat)) };
}

export function getPixelWidthKm(y: number): number {
  return PIXEL_HEIGHT_KM * Math.sin((Math.PI * y) / ROW_COUNT);
}

/** A planar approximation, valid over a few kilometres. */
export function getPixelDistanceKm(a: Pixel, b: Pixel): number {
  const columnCount = Math.abs(a.x - b.x);
  const eastKm = Math.min(columnCount, COLUMN_COUNT - columnCount) * getPixelWidthKm(a.y);
  const northKm = (a.y - b.y) * PIXEL_HEIGHT_KM;
  return Math.sqrt(eastKm * eastKm + northKm * northKm);
}

/** Scanline rasterisation with the even-odd rule. */
export function rasteriseCoastline(rings: readonly Ring[]): SeaRaster {
  const crossings = Array.from({ length: ROW_COUNT }, (): number[] => []);
  for (const ring of rings) {
    const points = ring.map(([lon, lat]) => ({ x: toColumn(lon), y: toRow(lat) }));
    for (let index = 1; index < points.length; index++) {
      const [south, north] = points.slice(index - 1, index + 1).sort((a, b) => a.y - b.y);
      const slope = (north.x - south.x) / (north.y - south.y);
      for (let y = Math.ceil(south.y); y < north.y; y++) {
        crossings[y].push(Math.ceil(south.x + slope * (y - south.y)));
      }
    }
  }
  return crossings.map((row) => Int32Array.from(row).sort());
}

/** Binary search for the index of the first element greater than `value`. */
function findUpperBound(sorted: Int32Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The sea runs of row `y`, clipped to the columns from `startX` up to but excluding `endX`. */
export function getSeaRuns(raster: SeaRaster, y: number, startX: number, endX: number): SeaRun[] {
  const crossings = raster[y];
  const runs: SeaRun[] = [];
  let start = startX;
  for (let index = findUpperBound(crossings, startX); start < endX; index++) {
    const end = Math.min(crossings[index] ?? endX, endX);
    if (index % 2 === 0 && end > start) runs.push([start, end]);
    start = end;
  }
  return runs;
}
