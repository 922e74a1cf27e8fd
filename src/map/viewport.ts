import { turnBetween, type Position } from "@/geometry";
import { projectLatitude, projectPosition, unprojectPoint } from "@/map/mercator";
import type { MapRegion } from "@/mapSurface";

/** In points. */
export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  region: MapRegion;
}

/** The width of the whole world in points, at the viewport's zoom. */
export function getWorldSize({ region, width }: Viewport): number {
  return (width * 360) / region.lonSpan;
}

/** In points from the viewport's top left corner, for the nearest copy of the repeating world. */
export function projectToScreen(position: Position, viewport: Viewport): { x: number; y: number } {
  const { region, width, height } = viewport;
  const worldSize = getWorldSize(viewport);
  return {
    x: width / 2 + (turnBetween(region.lon, position.lon) / 360) * worldSize,
    y: height / 2 + (projectLatitude(position.lat) - projectLatitude(region.lat)) * worldSize,
  };
}

export function panSouth(viewport: Viewport, distanceInPoints: number): MapRegion {
  const { x, y } = projectPosition(viewport.region);
  const centre = unprojectPoint({ x, y: y + distanceInPoints / getWorldSize(viewport) });
  return { ...viewport.region, ...centre };
}
