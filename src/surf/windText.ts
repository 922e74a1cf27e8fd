import { compassPoint } from "@/geometry";
import type { Format } from "@/settings/hooks/useFormat";
import type { ShoreWind, WindEffect } from "@/surf/shore";
import type { Tone } from "@/ui/theme";

const LOOKS: Record<WindEffect, { tone: Tone; short: string; shortest: string }> = {
  light: { tone: "good", short: "light", shortest: "light" },
  offshore: { tone: "good", short: "offshore", shortest: "off" },
  "cross-offshore": { tone: "good", short: "cross-off", shortest: "off" },
  "cross-shore": { tone: "caution", short: "cross", shortest: "cross" },
  "cross-onshore": { tone: "warning", short: "cross-on", shortest: "on" },
  onshore: { tone: "warning", short: "onshore", shortest: "on" },
  "strong offshore": { tone: "warning", short: "strong off", shortest: "off!" },
};

export function windTone({ effect }: ShoreWind): Tone {
  return effect ? LOOKS[effect].tone : "quiet";
}

/** The effect cut down for a table or the week. With no bearing, the compass point. */
export function windWord(wind: ShoreWind, length: "short" | "shortest"): string | undefined {
  if (wind.effect) return LOOKS[wind.effect][length];
  return wind.from_deg === null ? undefined : compassPoint(wind.from_deg);
}

/** "offshore wind 9 km/h", or "wind 9 km/h from E" with no bearing. */
export function windPhrase({ kph, from_deg, effect }: ShoreWind, format: Format): string {
  if (kph === null) return "wind unknown";
  const speed = `wind ${format.speed.text(kph)}`;
  if (effect) return `${effect} ${speed}`;
  return from_deg === null ? speed : `${speed} from ${compassPoint(from_deg)}`;
}
