import type { ShoreWind } from "@/surf/shore";
import type { SurfHour } from "@/surf/surfHour";
import { HOUR } from "@/time";
import { beaufortForce } from "@/wind/beaufort";

const GALE_FORCE = 8;

export type Hazard = "gale" | "strong offshore";

export interface HazardOnset {
  hazard: Hazard;
  time: number;
}

export function getHazard(wind: ShoreWind): Hazard | null {
  if (wind.effect === "strong offshore") return "strong offshore";
  const peak_kph = Math.max(wind.kph ?? 0, wind.gust_kph ?? 0);
  return beaufortForce(peak_kph) >= GALE_FORCE ? "gale" : null;
}

/** The first hazard in the `hours` that have not ended by `now`. */
export function findNextHazard(hours: readonly SurfHour[], now: number): HazardOnset | null {
  for (const { time, wind } of hours) {
    const hazard = getHazard(wind);
    if (hazard && time + HOUR > now) return { hazard, time };
  }
  return null;
}
