// The shape of assets/data/eclipses.json, which `npm run catalogue` writes.
import type { Track } from "@/sky/track";
import { HOUR } from "@/time";

/** Tracks run this far either side of the peak, which is further than any eclipse does. */
export const ECLIPSE_REACH = 3.5 * HOUR;

export interface SolarEclipseEntry {
  peak: string;
  sun: Track;
  moon: Track;
}

export interface LunarEclipseEntry {
  peak: string;
  moon: Track;
  /** How long each stage lasts either side of the peak; 0 for one that is never reached. */
  reach_min: { total: number; partial: number; penumbral: number };
}

/** In time order. */
export type EclipseTable = (SolarEclipseEntry | LunarEclipseEntry)[];
