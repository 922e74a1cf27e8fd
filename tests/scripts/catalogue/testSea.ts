import { createSeaGraph } from "../../../scripts/catalogue/sea/graph";
import { rasteriseCoastline } from "../../../scripts/catalogue/sea/raster";
import { findShore } from "../../../scripts/catalogue/sea/shore";

/** A sea with rectangular islands, each given as [west, south, east, north] in degrees. */
export function createTestSea(...islands) {
  const rings = islands.map(([west, south, east, north]) => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]);
  const sea = createSeaGraph(rasteriseCoastline(rings));
  const locate = (lat, lon) => ({ lat, lon, shore: findShore(sea, { lat, lon }) });
  return { sea, locate };
}
