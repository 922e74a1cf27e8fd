import { hourAt, type Forecast, type Hour } from "@/forecast/hours";
import type { WaveTrain } from "@/forecastSchema";
import { roundTo } from "@/numbers";
import { shoreWind, type ShoreWind } from "@/surf/shore";
import {
  leadSwell,
  rankedTrains,
  swellTrend,
  TREND_HOURS,
  type Train,
  type Trend,
} from "@/surf/swells";
import { HOUR } from "@/time";

const FLAT_BELOW_M = 0.3;

/** What the headline and the week show of an hour. */
export interface Sea {
  /** The lead swell, or the total sea where that swell would understate it. */
  shows: "swell" | "total" | "flat";
  height_m: number;
  /** Gives the period and direction. Null where the model has only a total height. */
  train: Train | null;
}

/** One hour of the forecast, read against the station's shore. */
export interface SurfHour {
  time: number;
  /** Null without a wave forecast. */
  sea: Sea | null;
  trains: Train[];
  lead: Train | null;
  /** The lead swell's height: 0 where no swell is heading in, null where swell is not forecast. */
  swell_m: number | null;
  total_m: number | null;
  trend: Trend | null;
  wind: ShoreWind;
  water_c: number | null;
  air_c: number | null;
}

/** Goes by the height as displayed in metres, so that "0.3 m" is never called flat. */
export function isFlat(height_m: number): boolean {
  return roundTo(height_m, 1) < FLAT_BELOW_M;
}

function leadHeight(hour: Hour, seaward: number | null): number | null {
  return hour.swell_m === null ? null : (leadSwell(rankedTrains(hour, seaward))?.height_m ?? 0);
}

/** Wave heights add in quadrature. */
function combineHeights(trains: readonly WaveTrain[]): number {
  return Math.hypot(...trains.map((train) => train.height_m));
}

function selectSea(hour: Hour, trains: readonly Train[]): Sea | null {
  if (hour.waveSig_m === null && trains.length === 0) return null;
  const total_m = hour.waveSig_m ?? combineHeights(trains);
  if (isFlat(total_m)) return { shows: "flat", height_m: total_m, train: null };

  // A model without wind sea fields still includes the wind sea in its total.
  const residual_m = Math.sqrt(Math.max(0, total_m ** 2 - combineHeights(trains) ** 2));
  const windSea_m = hour.windSea?.height_m ?? residual_m;
  const lead = leadSwell(trains);
  if (lead && lead.height_m >= windSea_m) {
    return { shows: "swell", height_m: lead.height_m, train: lead };
  }
  const highestTrain = trains
    .filter((train) => train.height_m >= windSea_m)
    .sort((a, b) => b.height_m - a.height_m)
    .at(0);
  return { shows: "total", height_m: total_m, train: highestTrain ?? null };
}

export function surfHour(forecast: Forecast, time: number, seaward: number | null): SurfHour {
  const hour = hourAt(forecast, time);
  const later = hourAt(forecast, time + TREND_HOURS * HOUR);
  const trains = rankedTrains(hour, seaward);
  const swell_m = leadHeight(hour, seaward);
  return {
    time: hour.time,
    sea: selectSea(hour, trains),
    trains,
    lead: leadSwell(trains),
    swell_m,
    total_m: hour.waveSig_m,
    trend: swellTrend(swell_m, leadHeight(later, seaward)),
    wind: shoreWind(hour, seaward),
    water_c: hour.waterTemp_c,
    air_c: hour.temp_c,
  };
}
