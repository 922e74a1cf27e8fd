import { wrapDegrees, type Position } from "@/geometry";
import type { GridHeader } from "../grib/header";
import { KM_PER_DEGREE, RADIANS, type Grid, type GridNode } from "./grid";

// Bits of the scanning mode. The order of the rows shows in the corners' latitudes.
const WESTWARDS = 0x80;
const BY_COLUMNS = 0x20;
const ZIGZAG_OR_STAGGERED = 0x1f;

/** How far a grid reaches past its edge, in steps: a rounding error, or the cell of a lone node. */
function margin(count: number): number {
  return count > 1 ? 0.001 : 0.499;
}

function isWithin(place: number, count: number): boolean {
  return place >= -margin(count) && place <= count - 1 + margin(count);
}

/** Evenly spaced latitudes and longitudes. Null if the nodes are in an order that is not read. */
export function regularGrid(header: GridHeader): Grid | null {
  const { columns, rows, first, last, increment, scanningMode } = header;
  if (scanningMode & ZIGZAG_OR_STAGGERED) return null;
  const eastwards = scanningMode & WESTWARDS ? -1 : 1;
  const latStep = rows > 1 ? (last.lat - first.lat) / (rows - 1) : increment.lat;
  const width = wrapDegrees(eastwards * (last.lon - first.lon)) || 360;
  const lonStep = columns > 1 ? width / (columns - 1) : increment.lon;
  const columnsRoundEarth = Math.round(360 / lonStep);
  const isGlobal = columns >= columnsRoundEarth;

  function placeOf({ lat, lon }: Position): { row: number; column: number } {
    const along = wrapDegrees(eastwards * (lon - first.lon) + margin(columns) * lonStep);
    return { row: (lat - first.lat) / latStep, column: along / lonStep - margin(columns) };
  }

  function isInside(row: number, column: number): boolean {
    return isWithin(row, rows) && (isGlobal || isWithin(column, columns));
  }

  function nodeAt(row: number, anyColumn: number): GridNode {
    const column = (anyColumn + columnsRoundEarth) % columnsRoundEarth;
    return {
      index: scanningMode & BY_COLUMNS ? column * rows + row : row * columns + column,
      lat: first.lat + row * latStep,
      lon: first.lon + eastwards * column * lonStep,
    };
  }

  return {
    spacing_km: Math.abs(latStep) * KM_PER_DEGREE,
    nearest(position) {
      const { row, column } = placeOf(position);
      return isInside(row, column) ? nodeAt(Math.round(row), Math.round(column)) : undefined;
    },
    around(position, km) {
      const middle = placeOf(position);
      const degrees = km / KM_PER_DEGREE;
      const polewards = Math.min(Math.abs(position.lat) + degrees, 89.5);
      const rowReach = degrees / Math.abs(latStep);
      const columnReach = degrees / Math.cos(polewards * RADIANS) / lonStep;
      const nodes: GridNode[] = [];
      for (let row = Math.ceil(middle.row - rowReach); row <= middle.row + rowReach; row++) {
        const lastColumn = middle.column + columnReach;
        for (let column = Math.ceil(middle.column - columnReach); column <= lastColumn; column++) {
          if (isInside(row, column)) nodes.push(nodeAt(row, column));
        }
      }
      return nodes;
    },
  };
}
