// Decodes a batch at its stations' nodes. Neighbours share nodes, so samples are held by node.
import type { Station } from "@/station";
import { NO_SAMPLE, toSample } from "../models/frames";
import { layoutOf, type Point, type Scale } from "../models/quantities";
import type { Batch, BatchFrame } from "./batches";
import type { Decoders } from "./decoders";
import { nodeChooser } from "./nodes/chooseNodes";
import { nearbyKm, type Grid } from "./nodes/grid";
import type { StationNodes } from "./nodes/stationNodes";

export interface SampledStation {
  station: Station;
  distance_km: number;
  /** Each node's place in a column's samples. */
  slots: Partial<Record<Point, number>>;
}

/** One sample of every station's series. */
export interface Column {
  point: Point;
  samples: Uint16Array;
}

export interface GriddedBatch extends Batch {
  grid: Grid;
}

export interface SampledBatch extends GriddedBatch {
  covered: SampledStation[];
  /** Inside a wave grid, but with no sea node of their own. */
  withoutSea: Station[];
  /** In stored order. */
  columns: Column[];
}

type Placement = Pick<SampledBatch, "covered" | "withoutSea"> & { nodes: Int32Array };

function placeStations(
  stations: readonly Station[],
  nodesOf: (station: Station) => StationNodes,
): Placement {
  const slotByNode = new Map<number, number>();
  const covered: SampledStation[] = [];
  const withoutSea: Station[] = [];
  for (const station of stations) {
    const nodes = nodesOf(station);
    const slots: SampledStation["slots"] = {};
    for (const [point, node] of Object.entries(nodes)) {
      if (!node) continue;
      if (!slotByNode.has(node.index)) slotByNode.set(node.index, slotByNode.size);
      slots[point as Point] = slotByNode.get(node.index);
    }
    const main = nodes.coast ?? nodes.waves ?? nodes.nearest;
    if (main) covered.push({ station, distance_km: nearbyKm(station, main), slots });
    else withoutSea.push(station);
  }
  return { covered, withoutSea, nodes: Int32Array.from(slotByNode.keys()) };
}

function turnWindsToCompass([u, v]: Float64Array[], rotations: readonly number[]): void {
  rotations.forEach((angle, slot) => {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    [u[slot], v[slot]] = [u[slot] * cos - v[slot] * sin, u[slot] * sin + v[slot] * cos];
  });
}

function packed(values: Float64Array, scale: Scale): Uint16Array {
  const samples = new Uint16Array(values.length);
  for (let slot = 0; slot < values.length; slot++) samples[slot] = toSample(values[slot], scale);
  return samples;
}

export async function sampleBatch(
  batch: GriddedBatch,
  stations: readonly Station[],
  decoders: Decoders,
  onDecoded: () => void,
): Promise<SampledBatch> {
  const { grid } = batch;
  const nodesOf = await nodeChooser(batch, grid, decoders);
  const { covered, withoutSea, nodes } = placeStations(
    stations.filter((station) => grid.nearest(station)),
    nodesOf,
  );
  const rotations = grid.windRotation && Array.from(nodes, grid.windRotation);

  async function columnsOf(frame: BatchFrame): Promise<Column[]> {
    const { points, parts, scales } = layoutOf(frame.quantity);
    const values = await Promise.all(
      parts.map(async (part) => {
        const field = frame.fields.find(({ name }) => name === part);
        if (!field) return new Float64Array(nodes.length).fill(NaN);
        const decoded = await decoders.values(field, nodes);
        onDecoded();
        // At sea, a node with no first swell has no swell, which is not the same as unknown.
        return part === "swell 1 height" ? decoded.map((height) => height || 0) : decoded;
      }),
    );
    if (frame.quantity === "wind" && rotations) turnWindsToCompass(values, rotations);
    const byPart = values.map((ofPart, index) => packed(ofPart, scales[index]));
    return points.flatMap((point) => byPart.map((samples) => ({ point, samples })));
  }

  const columns = (await Promise.all(batch.frames.map(columnsOf))).flat();
  // A regional model leaves the corners of its grid empty.
  const hasValues = ({ slots }: SampledStation): boolean =>
    columns.some(({ point, samples }) => point in slots && samples[slots[point]!] !== NO_SAMPLE);
  return { ...batch, covered: covered.filter(hasValues), withoutSea, columns };
}
