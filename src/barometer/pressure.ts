import { hourAt, type Forecast } from "@/forecast/hours";
import { roundTo } from "@/numbers";
import { HOUR } from "@/time";

export const TREND_HOURS = 3;
const MAX_STEADY_CHANGE_HPA = 1;
const MAX_SLOW_CHANGE_HPA = 3.5;
const LOW_PRESSURE_HPA = 1000;

export type PressureDirection = "rising" | "steady" | "falling";
export type FishingVerdict = "poor" | "fair" | "good";

export interface PressureTrend {
  /** The change over the last `TREND_HOURS`. */
  change_hpa: number;
  direction: PressureDirection;
  verdict: FishingVerdict;
  reason: string;
}

export interface PressureHour {
  time: number;
  pressure_hpa: number | null;
  trend: PressureTrend | null;
}

function getDirection(change_hpa: number): PressureDirection {
  if (Math.abs(change_hpa) <= MAX_STEADY_CHANGE_HPA) return "steady";
  return change_hpa > 0 ? "rising" : "falling";
}

function getVerdict(
  pressure_hpa: number,
  change_hpa: number,
): Pick<PressureTrend, "verdict" | "reason"> {
  const direction = getDirection(change_hpa);
  if (pressure_hpa < LOW_PRESSURE_HPA) return { verdict: "poor", reason: "Pressure is very low" };
  if (Math.abs(change_hpa) > MAX_SLOW_CHANGE_HPA) {
    return { verdict: "poor", reason: `Pressure is ${direction} fast` };
  }
  if (direction === "falling") return { verdict: "good", reason: "Pressure is falling slowly" };
  if (direction === "rising") return { verdict: "fair", reason: "Pressure is rising slowly" };
  return { verdict: "fair", reason: "Pressure is steady" };
}

/** Returns null when either pressure is missing. */
export function getPressureTrend(
  previous_hpa: number | null,
  current_hpa: number | null,
): PressureTrend | null {
  if (previous_hpa === null || current_hpa === null) return null;
  // Rounding removes floating-point error, which would put 1024.4 − 1023.4 above the threshold of 1.
  const change_hpa = roundTo(current_hpa - previous_hpa, 4);
  return {
    change_hpa,
    direction: getDirection(change_hpa),
    ...getVerdict(current_hpa, change_hpa),
  };
}

export function getPressureHour(forecast: Forecast, time: number): PressureHour {
  const current = hourAt(forecast, time);
  const previous = hourAt(forecast, time - TREND_HOURS * HOUR);
  return {
    time: current.time,
    pressure_hpa: current.pressure_hpa,
    trend: getPressureTrend(previous.pressure_hpa, current.pressure_hpa),
  };
}
