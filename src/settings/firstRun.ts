import type { LocaleHints } from "@/services";
import type { UnitChoice } from "@/units";

const US_MEASURE_REGIONS = "US LR AS GU MP PR VI".split(" ");
const FAHRENHEIT_REGIONS = "US AS GU MP PR VI BS BZ KY PW".split(" ");
const TWELVE_HOUR_REGIONS = "US AS GU MP PR VI CA AU NZ IN PK BD PH MY EG SA CO MX".split(" ");

const UNITS_BY_SYSTEM = {
  metric: { heightUnit: "m", speedUnit: "kmh", pressureUnit: "hPa" },
  uk: { heightUnit: "m", speedUnit: "mph", pressureUnit: "hPa" },
  us: { heightUnit: "ft", speedUnit: "mph", pressureUnit: "inHg" },
} as const;

function systemOf(region: string): keyof typeof UNITS_BY_SYSTEM {
  if (region === "GB") return "uk";
  return US_MEASURE_REGIONS.includes(region) ? "us" : "metric";
}

/** What the phone says its owner prefers or, where it does not say, what is usual in its region. */
export function firstRunChoices(hints: LocaleHints): UnitChoice & { clock24: boolean } {
  const region = hints.region ?? "";
  const fahrenheit = hints.temperatureUnit
    ? hints.temperatureUnit === "fahrenheit"
    : FAHRENHEIT_REGIONS.includes(region);
  return {
    ...UNITS_BY_SYSTEM[hints.measurementSystem ?? systemOf(region)],
    tempUnit: fahrenheit ? "F" : "C",
    clock24: hints.uses24hourClock ?? !TWELVE_HOUR_REGIONS.includes(region),
  };
}
