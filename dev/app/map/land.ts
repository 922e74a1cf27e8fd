import type { ZoomTransform } from "d3-zoom";
import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature } from "topojson-client";
import { turnBetween } from "@/geometry";
import { projectPosition, type WorldPoint } from "@/map/mercator";
import type { Size } from "@/map/viewport";
import { clamp } from "@/numbers";

/** In pixels. Shorter segments are skipped. */
const MIN_SEGMENT_LENGTH = 1.5;

export interface Ring {
  points: WorldPoint[];
  minX: number;
  maxX: number;
}

/** Unwraps longitudes, so that a ring that crosses the date line stays continuous. */
function projectRing(ring: Position[]): Ring {
  let unwrappedLon = ring[0][0];
  const points = ring.map(([lon, lat]) => {
    unwrappedLon += turnBetween(unwrappedLon, lon);
    return projectPosition({ lat, lon: unwrappedLon });
  });
  const xs = points.map(({ x }) => x);
  return { points, minX: Math.min(...xs), maxX: Math.max(...xs) };
}

/** Natural Earth's countries at 1:10 million, which are 3.6 MB and so load only for the map. */
export async function loadLandRings(): Promise<Ring[]> {
  const { default: atlas } = await import("world-atlas/countries-10m.json");
  return feature(atlas, atlas.objects.countries).features.flatMap(({ geometry }) => {
    const shape = geometry as Polygon | MultiPolygon;
    return (shape.type === "Polygon" ? shape.coordinates : shape.coordinates.flat()).map(
      projectRing,
    );
  });
}

/** Points outside the viewport are clamped to a margin around it, which keeps the path short. */
export function createLandPath(
  rings: readonly Ring[],
  transform: ZoomTransform,
  { width, height }: Size,
): Path2D {
  const path = new Path2D();
  const margin = 4 + transform.k / 500;
  for (const { points, minX, maxX } of rings) {
    const firstWorldCopy = Math.ceil(transform.invertX(0) - maxX);
    const lastWorldCopy = Math.floor(transform.invertX(width) - minX);
    for (let worldCopy = firstWorldCopy; worldCopy <= lastWorldCopy; worldCopy++) {
      let [previousX, previousY] = [Infinity, Infinity];
      for (const point of points) {
        const x = clamp(transform.applyX(point.x + worldCopy), -margin, width + margin);
        const y = clamp(transform.applyY(point.y), -margin, height + margin);
        if (Math.abs(x - previousX) + Math.abs(y - previousY) < MIN_SEGMENT_LENGTH) continue;
        if (point === points[0]) path.moveTo(x, y);
        else path.lineTo(x, y);
        previousX = x;
        previousY = y;
      }
    }
  }
  return path;
}
