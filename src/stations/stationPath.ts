import type { Href } from "expo-router";

/** A station opens on its first tab. */
export function stationPath(stationId: string, tab = ""): Href {
  return `/station/${stationId}/${tab}` as Href;
}
