import { durationText } from "@/dateText";
import type { MoonEvent } from "@/sky/moon";
import { sumDurations } from "@/sky/skyEvent";
import type { SunDay, SunEvent } from "@/sky/sun";

export const SUN_EVENT_NAMES: Record<SunEvent["kind"], string> = {
  dawn: "First light",
  sunrise: "Sunrise",
  solarNoon: "Solar noon",
  sunset: "Sunset",
  dusk: "Last light",
};

export const MOON_EVENT_NAMES: Record<MoonEvent["kind"], string> = {
  moonrise: "Moonrise",
  upperTransit: "Upper transit",
  moonset: "Moonset",
  lowerTransit: "Lower transit",
};

/** "8 h 27 min", "Sun up all day" or "Sun down all day". */
export function formatDayLength({ daylight, night }: SunDay): string {
  if (night.length === 0) return "Sun up all day";
  return daylight.length === 0 ? "Sun down all day" : durationText(sumDurations(daylight));
}

/** "No moonrise or moonset on this day.", or null when the day has every kind of event. */
export function describeMissingEvents(
  names: Record<string, string>,
  events: readonly { kind: string }[],
): string | null {
  const missingNames = Object.keys(names)
    .filter((kind) => !events.some((event) => event.kind === kind))
    .map((kind) => names[kind].toLowerCase());
  const lastName = missingNames.pop();
  if (!lastName) return null;
  if (missingNames.length === 0) return `No ${lastName} on this day.`;
  return `No ${missingNames.join(", ")} or ${lastName} on this day.`;
}
