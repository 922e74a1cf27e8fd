import type { Station } from "@/station";
import type { Batch } from "../batches";
import type { Decoders } from "../decoders";
import type { ModelField } from "../scanFile";
import type { Grid } from "./grid";
import { isKnownProjection, projectedGrid } from "./projectedGrid";
import { regularGrid } from "./regularGrid";
import {
  waveNodes,
  weatherNodes,
  weatherNodesWithoutMask,
  type StationNodes,
} from "./stationNodes";

/** Some models give the share of a cell that is land. */
const MOSTLY_LAND_PCT = 50;

/** Null if the nodes cannot be placed on the map. */
export async function gridOf(field: ModelField, decoders: Decoders): Promise<Grid | null> {
  if (field.grid.type === "regular_ll") return regularGrid(field.grid);
  const coordinates = isKnownProjection(field.grid) ? await decoders.coordinates(field) : null;
  return coordinates && projectedGrid(field.grid, coordinates);
}

/** Decodes the batch's masks, and returns the choice for a station that is inside the grid. */
export async function nodeChooser(
  batch: Batch,
  grid: Grid,
  decoders: Decoders,
): Promise<(station: Station) => StationNodes> {
  if (batch.kind === "air") return (station) => ({ nearest: grid.nearest(station) });

  if (batch.kind === "waves") {
    // Swells come and go, but the total height has a value wherever there is open sea.
    const firstHeight = batch.frames[0].fields.find((field) => field.name === "wave height")!;
    const heights = await decoders.values(firstHeight);
    return (station) => waveNodes(station, grid, ({ index }) => !Number.isNaN(heights[index]));
  }

  if (!batch.landMask) return (station) => weatherNodesWithoutMask(station, grid);
  const [land, ice] = await Promise.all([
    decoders.values(batch.landMask),
    batch.iceCover && decoders.values(batch.iceCover),
  ]);
  return (station) =>
    weatherNodes(
      station,
      grid,
      ({ index }) => land[index] < MOSTLY_LAND_PCT,
      ({ index }) => ice?.[index] === 0,
    );
}
