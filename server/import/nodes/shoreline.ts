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

function isLeftOf(line: Line, x: number, y: number): boolean {
  return (line[2] - line[0]) * (y - line[1]) > (line[3] - line[1]) * (x - line[0]);
}

function hasAnEndEitherSide(line: Line, of: Line): boolean {
  return isLeftOf(of, line[0], line[1]) !== isLeftOf(of, line[2], line[3]);
}

function crossesPiece(line: Line, piece: readonly number[]): boolean {
  for (let at = 2; at < piece.length; at += 2) {
    const shore: Line = [piece[at - 2], piece[at - 1], piece[at], piece[at + 1]];
    if (hasAnEndEitherSide(shore, line) && hasAnEndEitherSide(line, shore)) return true;
  }
  return false;
}

function crossesAnyPiece(degrees: Line): boolean {
  const { pieces, boxes } = shoreline();
  const line = degrees.map((value) => value * UNITS_PER_DEGREE) as Line;
  const [x1, y1, x2, y2] = line;
  return boxes
    .search(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2))
    .some((index) => crossesPiece(line, pieces[index]));
}

/** For a short, straight line. Lakes and islets have no shoreline here. */
export function crossesShore(from: Position, to: Position): boolean {
  const [fromLon, toLon] = [turnBetween(0, from.lon), turnBetween(0, to.lon)];
  const turn = turnBetween(fromLon, toLon);
  if (crossesAnyPiece([fromLon, from.lat, fromLon + turn, to.lat])) return true;
  const crosses180 = Math.abs(toLon - fromLon) > 180;
  return crosses180 && crossesAnyPiece([toLon - turn, from.lat, toLon, to.lat]);
}
