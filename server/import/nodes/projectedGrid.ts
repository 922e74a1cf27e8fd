import { around } from "geokdbush";
import KDBush from "kdbush";
import { turnBetween, type Position } from "@/geometry";
import type { Coordinates } from "../grib/decode";
import type { GridHeader } from "../grib/header";
import { nearbyKm, offsetKm, type Grid, type GridNode } from "./grid";

const PROJECTIONS = ["lambert", "polar_stereographic", "mercator", "rotated_ll"];
/** The scanning mode that ecCodes assumes when it places a projection's nodes. */
const ROWS_FROM_SOUTH_WEST = 0x40;

export function isKnownProjection({ type, scanningMode }: GridHeader): boolean {
  return PROJECTIONS.includes(type) && scanningMode === ROWS_FROM_SOUTH_WEST;
}

export function projectedGrid(header: GridHeader, { lats, lons }: Coordinates): Grid {
  const { columns, rows, windsFollowGrid } = header;
  const nodeAt = (index: number): GridNode => ({ index, lat: lats[index], lon: lons[index] });
  const tree = new KDBush(lats.length, 64, Float32Array);
  lats.forEach((lat, index) => tree.add(turnBetween(0, lons[index]), lat));
  tree.finish();

  const middle = Math.floor((rows - 1) / 2) * columns + Math.floor(columns / 2);
  const spacing_km = nearbyKm(nodeAt(middle), nodeAt(middle + columns));

  /** Whether a position lies on the far side of its nearest node from the rest of the grid. */
  function isBeyond(node: GridNode, position: Position): boolean {
    const [row, column] = [Math.floor(node.index / columns), node.index % columns];
    const inwards = (place: number, count: number): number =>
      Number(place === 0) - Number(place === count - 1);
    const out = offsetKm(node, position);
    return [inwards(column, columns), inwards(row, rows) * columns].some((step) => {
      const inner = offsetKm(node, nodeAt(node.index + step));
      return inner.east * out.east + inner.north * out.north < 0;
    });
  }

  function windRotation(index: number): number {
    const column = index % columns;
    const before = nodeAt(column > 0 ? index - 1 : index);
    const after = nodeAt(column < columns - 1 ? index + 1 : index);
    const { east, north } = offsetKm(before, after);
    return Math.atan2(north, east);
  }

  return {
    spacing_km,
    nearest(position) {
      const [node] = around(tree, position.lon, position.lat, 1, 2 * spacing_km).map(nodeAt);
      return node && !isBeyond(node, position) ? node : undefined;
    },
    around: ({ lat, lon }, km) => around(tree, lon, lat, Infinity, km).map(nodeAt),
    windRotation: windsFollowGrid ? windRotation : undefined,
  };
}
