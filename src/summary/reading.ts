import { DASH } from "@/text";
import type { Unit } from "@/units";

/** The formatted content of a Summary tile and of its Info screen. */
export interface Reading {
  /** Replaces the measure's title. */
  title?: string;
  value: string;
  /** Follows `value` in smaller type: a unit symbol, or the name of a distant gauge. */
  suffix?: string;
  detail?: string;
  /** The bearing that a wind or swell comes from. */
  from_deg?: number | null;
  fishRating?: number;
}

export const MISSING_READING: Reading = { value: DASH };

export function createUnitReading(metricValue: number | null, unit: Unit): Reading {
  if (metricValue === null) return MISSING_READING;
  return { value: unit.number(metricValue), suffix: unit.symbol };
}
