import { beaufortForce } from "@/wind/beaufort";

export type Surface = "land" | "sea";

/** Indexed by Beaufort force. */
const CONDITIONS = [
  { name: "Calm", land: "Smoke rises", sea: "Like a mirror" },
  { name: "Light air", land: "Smoke drifts", sea: "Ripples" },
  { name: "Light breeze", land: "Leaves rustle", sea: "Small wavelets" },
  { name: "Gentle breeze", land: "Flags extend", sea: "A few whitecaps" },
  { name: "Moderate breeze", land: "Dust lifts", sea: "Small waves" },
  { name: "Fresh breeze", land: "Small trees sway", sea: "Many whitecaps" },
  { name: "Strong breeze", land: "Wires whistle", sea: "Large waves" },
  { name: "Near gale", land: "Large trees sway", sea: "Sea heaps up" },
  { name: "Gale", land: "Twigs break off", sea: "Streaks of foam" },
  { name: "Strong gale", land: "Roof tiles lift", sea: "High waves" },
  { name: "Storm", land: "Trees uprooted", sea: "Very high waves" },
  { name: "Violent storm", land: "Much damage", sea: "Huge waves" },
  { name: "Hurricane force", land: "Devastation", sea: "Air full of spray" },
];

export interface WindCondition {
  force: number;
  name: string;
  /** The visible effect of this force on the given surface. */
  effect: string;
}

export function getWindCondition(wind_kph: number | null, surface: Surface): WindCondition | null {
  if (wind_kph === null) return null;
  const force = beaufortForce(wind_kph);
  return { force, name: CONDITIONS[force].name, effect: CONDITIONS[force][surface] };
}
