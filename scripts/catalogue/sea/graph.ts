// The sea as a graph. A node is a connected component of sea pixels within one grid cell, so a spit
// one pixel wide separates two nodes and a channel one pixel wide connects them.
import { COLUMN_COUNT, getSeaRuns, type Pixel, type SeaRaster } from "./raster";

/** A square of pixels, located by its south-west corner. */
interface Cell extends Pixel {
  size: number;
}

/** `x` and `y` are the component's centroid. */
export interface SeaNode extends Pixel {
  cell: Cell;
  /** The cache of `getNeighbours`. */
  neighbours?: SeaNode[];
}

export interface SeaGraph {
  raster: SeaRaster;
  /** Undefined on land. */
  getNode(x: number, y: number): SeaNode | undefined;
}

/** A tile without coastline is one cell. Any other tile is divided into coastal cells. */
interface Tile {
  nodes: (SeaNode | undefined)[];
  /** For each pixel of a coastal tile, an index into `nodes`. */
  labels?: Uint16Array;
}

const TILE_SIZE = 64;
const COASTAL_CELL_SIZE = 16;
const UNLABELLED = 0xffff;

/** Flood-fills the component that contains `seedIndex`, within its cell, with `label`. */
function labelComponent(
  labels: Uint16Array,
  seedIndex: number,
  label: number,
  corner: Pixel,
): SeaNode {
  const stack = [seedIndex];
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (labels[index] !== UNLABELLED) continue;
    labels[index] = label;
    const column = index % TILE_SIZE;
    const row = Math.floor(index / TILE_SIZE);
    sum.x += column;
    sum.y += row;
    sum.count++;
    if (column % COASTAL_CELL_SIZE > 0) stack.push(index - 1);
    if ((column + 1) % COASTAL_CELL_SIZE > 0) stack.push(index + 1);
    if (row % COASTAL_CELL_SIZE > 0) stack.push(index - TILE_SIZE);
    if ((row + 1) % COASTAL_CELL_SIZE > 0) stack.push(index + TILE_SIZE);
  }
  const x = corner.x + Math.round(sum.x / sum.count);
  const y = corner.y + Math.round(sum.y / sum.count);
  return { x, y, cell: getEnclosingCell(x, y, COASTAL_CELL_SIZE) };
}

function getEnclosingCell(x: number, y: number, size: number): Cell {
  return { x: x - (x % size), y: y - (y % size), size };
}

function buildTile(raster: SeaRaster, cell: Cell): Tile {
  const { x, y } = cell;
  const rows = Array.from({ length: TILE_SIZE }, (_, row) =>
    getSeaRuns(raster, y + row, x, x + TILE_SIZE),
  );
  if (rows.every((runs) => runs.length === 0)) return { nodes: [undefined] };
  if (rows.every(([run]) => run && run[1] - run[0] === TILE_SIZE)) {
    return { nodes: [{ x: x + TILE_SIZE / 2, y: y + TILE_SIZE / 2, cell }] };
  }

  const labels = new Uint16Array(TILE_SIZE * TILE_SIZE);
  rows.forEach((runs, row) => {
    const offset = row * TILE_SIZE - x;
    for (const [start, end] of runs) labels.fill(UNLABELLED, offset + start, offset + end);
  });
  // Label 0 is land.
  const nodes: Tile["nodes"] = [undefined];
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] === UNLABELLED) nodes.push(labelComponent(labels, index, nodes.length, cell));
  }
  return { nodes, labels };
}

/** Tiles are built on first access, because most of the world is never visited. */
export function createSeaGraph(raster: SeaRaster): SeaGraph {
  const tileRows: Tile[][] = [];
  return {
    raster,
    getNode(unwrappedX, y) {
      const x = (unwrappedX + COLUMN_COUNT) % COLUMN_COUNT;
      const tiles = (tileRows[Math.floor(y / TILE_SIZE)] ??= new Array(COLUMN_COUNT / TILE_SIZE));
      const tile = (tiles[Math.floor(x / TILE_SIZE)] ??= buildTile(
        raster,
        getEnclosingCell(x, y, TILE_SIZE),
      ));
      return tile.nodes[tile.labels?.[(y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE)] ?? 0];
    },
  };
}

const DIRECTIONS = [-1, 0, 1]
  .flatMap((dx) => [-1, 0, 1].map((dy) => ({ dx, dy })))
  .filter(({ dx, dy }) => dx !== 0 || dy !== 0);

function findNeighbours(sea: SeaGraph, node: SeaNode): SeaNode[] {
  const { cell } = node;
  const neighbours = new Set<SeaNode>();
  for (const { dx, dy } of DIRECTIONS) {
    const borderLength = dx === 0 || dy === 0 ? cell.size : 1;
    for (let offset = 0; offset < borderLength; offset++) {
      const x = cell.x + (dx === 0 ? offset : Math.max(0, dx) * (cell.size - 1));
      const y = cell.y + (dy === 0 ? offset : Math.max(0, dy) * (cell.size - 1));
      const neighbour = sea.getNode(x, y) === node && sea.getNode(x + dx, y + dy);
      if (neighbour) neighbours.add(neighbour);
    }
  }
  return [...neighbours];
}

/** The nodes that touch `node` across the edges and corners of its cell. */
export function getNeighbours(sea: SeaGraph, node: SeaNode): SeaNode[] {
  return (node.neighbours ??= findNeighbours(sea, node));
}
