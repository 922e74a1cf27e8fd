import type { ReactElement, Ref } from "react";
import type { Position } from "@/geometry";

/** The centre of the viewport, and its width in degrees of longitude. */
export interface MapRegion extends Position {
  lonSpan: number;
}

export interface MapMarker extends Position {
  /** Changes whenever `view` would look different, since Android draws a marker as a bitmap. */
  key: string;
  label: string;
  /** Drawn centred on the position. */
  view: ReactElement;
  onPress(): void;
}

export interface MapCamera {
  animateToRegion(region: MapRegion, durationMs: number): void;
}

/** A north-up Mercator map's tiles and gestures. Clustering, pins and the card belong to the app. */
export interface MapSurfaceProps {
  ref?: Ref<MapCamera>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  onRegionChangeComplete(region: MapRegion): void;
  /** Apple Maps can also call this for a press on a marker. */
  onPress(position: Position): void;
}
