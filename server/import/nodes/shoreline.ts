// A model's own mask is too coarse to show a peninsula or an isthmus, so the real shoreline decides.
import { readFileSync } from "node:fs";
import Flatbush from "flatbush";
import { turnBetween, type Position } from "@/geometry";
import { once } from "@/stations/once";

/** Short pieces of shoreline. Each is a longitude and a latitude, then the steps to further points. */
export const SHORELINE_FILE = new URL("../../../assets/data/shoreline.json", import.meta.url);
export const UNITS_PER_DEGREE = 1000;

type Line = [x1: number, y1: number, x2: number, y2: number];

const shoreline = once(() => {
  const pieces: number[][] = JSON.parse(readFileSync(SHORELINE_FILE, "utf8"));
  const boxes = new Flatbush(pieces.length);
  for (const piece of pieces) {
    let [west, south, east, north] = [piece[0], piece[1], piece[0], piece[1]];
    for (let at = 2; at < piece.length; at += 2) {
      piece[at] += piece[at - 2];
      piece[at + 1] += piece[at - 1];
      west = Math.min(west, piece[at]);
      east = Math.max(east, piece[at]);
      south = Math.min(south, piece[at + 1]);
      north = Math.max(north, piece[at + 1]);
    }
    boxes.add(west, south, east, north);
  }
  boxes.finish();
  return { pieces, boxes };
});

function isLeftOf(x1: number, y1: number, x2: number, y2: number, x: number, y: number): boolean {
  return (x2 - x1) * (y - y1) > (y2 - y1) * (x - x1);
}

/** Two segments cross if the ends of each lie on opposite sides of the other. */
function countCrossings([x1, y1, x2, y2]: Line, polyline: readonly number[]): number {
  let count = 0;
  for (let index = 0; index + 3 < polyline.length; index += 2) {
    const ax = polyline[index];
    const ay = polyline[index + 1];
    const bx = polyline[index + 2];
    const by = polyline[index + 3];
    if (isLeftOf(x1, y1, x2, y2, ax, ay) === isLeftOf(x1, y1, x2, y2, bx, by)) continue;
    if (isLeftOf(ax, ay, bx, by, x1, y1) !== isLeftOf(ax, ay, bx, by, x2, y2)) count += 1;
  }
  return count;
}

function crossesAnyPiece(degrees: Line): boolean {
  const { pieces, boxes } = shoreline();
  const line = degrees.map((value) => value * UNITS_PER_DEGREE) as Line;
  const [x1, y1, x2, y2] = line;
  return boxes
    .search(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2))
    .some((index) => countCrossings(line, pieces[index]) > 0);
}

/** For a short, straight line. Lakes and islets have no shoreline here. */
export function crossesShore(from: Position, to: Position): boolean {
  const [fromLon, toLon] = [turnBetween(0, from.lon), turnBetween(0, to.lon)];
  const turn = turnBetween(fromLon, toLon);
  if (crossesAnyPiece([fromLon, from.lat, fromLon + turn, to.lat])) return true;
  const crosses180 = Math.abs(toLon - fromLon) > 180;
  return crosses180 && crossesAnyPiece([toLon - turn, from.lat, toLon, to.lat]);
}

/** A position is on land if a ray from it to the North Pole crosses the shore an odd number of times. */
export function isOnLand({ lat, lon }: Position): boolean {
  const { pieces, boxes } = shoreline();
  // Vertices have integer coordinates, so a ray at a half unit passes through none.
  const x = Math.floor(turnBetween(0, lon) * UNITS_PER_DEGREE) + 0.5;
  const ray: Line = [x, lat * UNITS_PER_DEGREE, x, 90 * UNITS_PER_DEGREE];
  const crossingCount = boxes
    .search(...ray)
    .reduce((sum, index) => sum + countCrossings(ray, pieces[index]), 0);
  return crossingCount % 2 === 1;
}
