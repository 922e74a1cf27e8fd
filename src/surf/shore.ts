import type { Hour } from "@/forecast/hours";
import { angleBetween } from "@/geometry";
import { beaufortForce } from "@/wind/beaufort";

const LIGHT_BELOW_KPH = 8;
const STRONG_FROM_FORCE = 5;

/** By the angle from the seaward bearing, centred on 0°, 45°, 90°, 135° and 180°. */
const SECTORS = ["onshore", "cross-onshore", "cross-shore", "cross-offshore", "offshore"] as const;

type Sector = (typeof SECTORS)[number];
export type WindEffect = Sector | "light" | "strong offshore";

export interface ShoreWind {
  kph: number | null;
  gust_kph: number | null;
  from_deg: number | null;
  /** Null without the wind or, unless it is light, without the shore's bearing. */
  effect: WindEffect | null;
}

export function shoreSector(from: number, seaward: number): Sector {
  return SECTORS[Math.round(angleBetween(from, seaward) / 45)];
}

/** Whether a swell or wind from this bearing travels out to sea. */
export function leavesShore(from: number, seaward: number): boolean {
  return shoreSector(from, seaward).endsWith("offshore");
}

function windEffect(kph: number, from: number | null, seaward: number | null): WindEffect | null {
  if (kph < LIGHT_BELOW_KPH) return "light";
  if (from === null || seaward === null) return null;
  const carriesOut = leavesShore(from, seaward) && beaufortForce(kph) >= STRONG_FROM_FORCE;
  return carriesOut ? "strong offshore" : shoreSector(from, seaward);
}

export function shoreWind(
  { wind_kph, gust_kph, wind_deg }: Pick<Hour, "wind_kph" | "gust_kph" | "wind_deg">,
  seaward: number | null,
): ShoreWind {
  const effect = wind_kph === null ? null : windEffect(wind_kph, wind_deg, seaward);
  return { kph: wind_kph, gust_kph, from_deg: wind_deg, effect };
}
