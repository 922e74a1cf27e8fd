import type { Position } from "@/geometry";
import type { Gauge } from "@/tidesSchema";

/** A tide gauge, or a coastal place that may show a nearby gauge's tides. */
export interface Station extends Position {
  /** URL-safe, and never changed once released. */
  id: string;
  name: string;
  region: string | null;
  /** ISO 3166-1 alpha-2. */
  country: string;
  timezone: string;
  meanSpringRange_m: number | null;
  /** From the shore out to sea, so a wind from this bearing is onshore. */
  seawardBearing_deg: number | null;
  gauge: Gauge | null;
}

/** How far along the seaward bearing the forecast "at sea" is read. */
export const OFFSHORE_KM = 10;
