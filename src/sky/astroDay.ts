import type { AstroDay } from "@/forecastSchema";
import type { Position } from "@/geometry";
import { roundTo } from "@/numbers";
import { moonEvents } from "@/sky/moon";
import { moonPhase } from "@/sky/moonPhase";
import { timesOf } from "@/sky/skyEvent";
import { sunDay } from "@/sky/sun";
import { type CalendarDay, toIso } from "@/time";

const instant = (time: number | null = null): string | null => (time === null ? null : toIso(time));
const bearing = (degrees: number | null): number | null =>
  degrees === null ? null : roundTo(degrees, 1);

/** One day of sun and moon as the API serves it. */
export function astroDay(position: Position, day: CalendarDay): AstroDay {
  const sun = sunDay(position, day);
  const moon = moonEvents(position, day);
  const phase = moonPhase(day);
  return {
    date: day.date,
    sunrise: instant(sun.sunrise),
    sunset: instant(sun.sunset),
    moonrise: instant(timesOf(moon, "moonrise").at(0)),
    moonset: instant(timesOf(moon, "moonset").at(0)),
    moonPhase: phase.name,
    illumination_pct: phase.illumination_pct,
    sunAzRise_deg: bearing(sun.riseAzimuth_deg),
    sunAzSet_deg: bearing(sun.setAzimuth_deg),
    moonTransitUpper: instant(timesOf(moon, "upperTransit").at(0)),
    moonTransitLower: instant(timesOf(moon, "lowerTransit").at(0)),
  };
}
