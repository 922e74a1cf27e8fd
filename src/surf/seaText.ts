import type { WaveTrain } from "@/forecastSchema";
import { compassPoint } from "@/geometry";
import type { Format } from "@/settings/hooks/useFormat";
import type { Sea, SurfHour } from "@/surf/surfHour";
import { swellKind, TREND_HOURS, type Train } from "@/surf/swells";
import { capitalised, numberText } from "@/text";
import type { Tone } from "@/ui/theme";
import { wavePower } from "@/waves";

/** "Groundswell", "Wind sea" or "Heading away". */
export function trainName({ role, period_s }: Train): string {
  return capitalised(role === "swell" ? swellKind(period_s) : role);
}

export function trainTone({ role }: Train): Tone {
  return role === "swell" ? "swell" : "quiet";
}

/** "8.6 kW/m", and no decimal from 10 up. */
export function powerText(train: WaveTrain): string {
  const power = wavePower(train);
  return power < 0.05 ? "<0.1 kW/m" : `${numberText(power, power < 9.95 ? 1 : 0)} kW/m`;
}

/** "swell 1.5 m at 12 s from WNW". */
export function describeSea(sea: Sea | null, format: Format): string {
  if (sea === null) return "no wave forecast";
  if (sea.shows === "flat") return "flat";
  const size = `${sea.shows === "swell" ? "swell" : "total sea"} ${format.height.text(sea.height_m)}`;
  if (!sea.train) return size;
  const { period_s, dir_deg, role } = sea.train;
  const phrase = `${size} at ${format.period.text(period_s)} from ${compassPoint(dir_deg)}`;
  return role === "heading away" ? `${phrase}, heading away` : phrase;
}

/** "Groundswell from WNW". */
export function describeOrigin(sea: Sea | null): string {
  if (sea === null) return "No wave forecast";
  if (sea.shows === "flat") return "Nothing to ride";
  if (!sea.train) return "No period or direction";
  const direction = compassPoint(sea.train.dir_deg);
  if (sea.train.role === "heading away") return `From ${direction}, heading away`;
  return `${trainName(sea.train)} from ${direction}`;
}

/** The lead swell's trend or, when the total sea is shown, the lead swell's height. */
export function describeTrend({ sea, swell_m, trains, trend }: SurfHour, format: Format): string {
  if (swell_m === null) return "Swell not forecast";
  if (sea?.shows === "total") {
    if (swell_m > 0) return `Includes ${format.height.text(swell_m)} of swell`;
    return trains.some(({ role }) => role === "heading away") ? "No swell heading in" : "No swell";
  }
  if (!trend) return "Forecast ends soon";
  if (trend.change === "steady") return `Steady for the next ${TREND_HOURS} h`;
  return `${capitalised(trend.change)} to ${format.height.text(trend.to_m)} in ${TREND_HOURS} h`;
}
