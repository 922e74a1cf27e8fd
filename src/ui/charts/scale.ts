import { roundTo } from "@/numbers";

export type Scale = (value: number) => number;
export interface Point {
  x: number;
  y: number;
}

export function linearScale(from: [number, number], to: [number, number]): Scale {
  const slope = (to[1] - to[0]) / (from[1] - from[0] || 1);
  return (value) => to[0] + (value - from[0]) * slope;
}

export function linePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, at) => `${at ? "L" : "M"}${roundTo(x, 1)} ${roundTo(y, 1)}`)
    .join("");
}

/** The line, closed down to the `floor`. */
export function areaPath(points: readonly Point[], floor: number): string {
  return points.length === 0 ? "" : `${linePath(points)}V${floor}H${roundTo(points[0].x, 1)}Z`;
}
