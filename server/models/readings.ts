import { roundTo } from "@/numbers";
import { valueIn, type SampledFrame } from "./frames";
import type { Kind, Part, Point, Quantity } from "./quantities";
import type { Series, Supply } from "./timeline";

export interface SampledSeries extends Series {
  kind: Kind;
  distance_km: number | null;
  frames: SampledFrame[];
}

/** What one station has of a quantity at a whole hour. */
export type SupplyAt = (quantity: Quantity, time: number) => Supply<SampledSeries> | undefined;

/** NaN where unknown. */
export function valueOf(
  supply: Supply<SampledSeries> | undefined,
  part: Part,
  point: Point,
): number {
  if (!supply) return NaN;
  return supply.terms.reduce(
    (sum, { frame, weight }) => sum + weight * valueIn(frame, part, point),
    0,
  );
}

/** A value as the API serves it. */
export function reading(value: number, decimals: number): number | null {
  return Number.isNaN(value) ? null : roundTo(value, decimals);
}
