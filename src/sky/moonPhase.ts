import { getMoonIllumination } from "suncalc";
import { type CalendarDay, timeAt } from "@/time";

const QUARTERS = ["New moon", "First quarter", "Full moon", "Last quarter"];
const AFTER_QUARTER = ["Waxing crescent", "Waxing gibbous", "Waning gibbous", "Waning crescent"];

export interface MoonPhase {
  /** A quarter names only the day on which it falls. */
  name: string;
  /** At midday: 0 at new moon, 90 at first quarter, 180 at full moon. */
  angle_deg: number;
  illumination_pct: number;
}

function lastQuarterAt(time: number): number {
  return Math.floor(getMoonIllumination(new Date(time)).phase * 4);
}

export function moonPhase(day: CalendarDay): MoonPhase {
  const { phase, fraction } = getMoonIllumination(new Date(timeAt(day.date, 12, day.zone)));
  const quarter = lastQuarterAt(day.end);
  return {
    name: (quarter === lastQuarterAt(day.start) ? AFTER_QUARTER : QUARTERS)[quarter],
    angle_deg: phase * 360,
    illumination_pct: Math.round(fraction * 100),
  };
}
