import type { ReactElement, Ref } from "react";
import type { Position } from "@/geometry";

/** A centre, and the degrees that the view spans. */
export interface MapRegion extends Position {
  latSpan: number;
  lonSpan: number;
}

export interface MapMarker extends Position {
  key: string;
  label: string;
  view: ReactElement;
  onPress(): void;
}

export interface MapCamera {
  moveTo(region: MapRegion): void;
}

/** The map's tiles and gestures alone. Clustering, pins and the card belong to the app. */
export interface MapSurfaceProps {
  ref?: Ref<MapCamera>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  onRegionSettled(region: MapRegion): void;
  onBackgroundPress(): void;
}
