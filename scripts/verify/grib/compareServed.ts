// Compares the hours that the API serves with a reference file's values.
import type { HourlyPoint, WaveTrain } from "@/forecastSchema";
import { angleBetween } from "@/geometry";
import { mean } from "@/numbers";
import { HOUR, wholeHoursIn } from "@/time";
import { airQualityIndex } from "../../../server/models/derived";
import { LONGEST_GAP_HOURS } from "../../../server/models/hourlyTerms";
import type { Figure } from "../../scorecard";
import { getSiblingValues, type ReferenceField, type ReferenceFile } from "./referenceFiles";

export const ZERO_CELSIUS_K = 273.15;
const KPH_PER_MPS = 3.6;
const ECMWF_CLOUD_FRACTION_PARAMETER = 192;

/** Whether `served` is `expected` rounded to a multiple of `resolution`. */
function isRoundedFrom(served: number | null, expected: number, resolution: number): boolean {
  return served !== null && Math.abs(served - expected) <= 0.501 * resolution;
}

function matchesTrain(served: WaveTrain | null, [height, period, direction]: number[]): boolean {
  return (
    served !== null &&
    isRoundedFrom(served.height_m, height, 0.01) &&
    isRoundedFrom(served.period_s, period, 0.1) &&
    isRoundedFrom(angleBetween(served.dir_deg, direction), 0, 1)
  );
}

function matchesWind({ wind_kph, wind_deg }: HourlyPoint, [u, v]: number[]): boolean {
  const expectedKph = KPH_PER_MPS * Math.hypot(u, v);
  const expectedDeg = (Math.atan2(-u, -v) * 180) / Math.PI;
  const matchesDirection = expectedKph < 1 || angleBetween(wind_deg ?? NaN, expectedDeg) <= 1;
  // The components are quantised before the speed is rounded, so the tolerance is slightly wider.
  return isRoundedFrom(wind_kph, expectedKph, 0.12) && matchesDirection;
}

/** `hours` are those of the field's time window. Returns null for a field that is not served. */
function compareField(
  file: ReferenceFile,
  field: ReferenceField,
  nodeIndex: number,
  hours: HourlyPoint[],
): boolean | null {
  const value = field.values[nodeIndex];
  if (value === null) return null;
  const [hour] = hours;
  const getValues = (...names: string[]): number[] =>
    getSiblingValues(file, field, nodeIndex, names);
  const getServedMean = (key: "cloud_pct" | "precip_mm"): number =>
    mean(hours.map((point) => point[key] ?? NaN));

  switch (field.name) {
    case "2t":
      return isRoundedFrom(hour.temp_c, value - ZERO_CELSIUS_K, 0.1);
    case "2d":
      return isRoundedFrom(hour.dew_c, value - ZERO_CELSIUS_K, 0.1);
    case "2r":
      return isRoundedFrom(hour.humidity_pct, value, 1);
    case "prmsl":
    case "msl":
      return isRoundedFrom(hour.pressure_hpa, value / 100, 0.1);
    case "vis":
      return isRoundedFrom(hour.vis_km, value / 1000, 0.1);
    case "gust":
      return isRoundedFrom(hour.gust_kph, value * KPH_PER_MPS, 0.1);
    case "10u":
      return matchesWind(hour, getValues("10u", "10v"));
    case "tcc": {
      const isFraction = field.param?.[2] === ECMWF_CLOUD_FRACTION_PARAMETER;
      return isRoundedFrom(getServedMean("cloud_pct"), isFraction ? value * 100 : value, 1.1);
    }
    case "tp":
      // A long total is served only if shorter windows subdivide it.
      if (hours.length > LONGEST_GAP_HOURS && hour.precip_mm === null) return null;
      return isRoundedFrom(getServedMean("precip_mm"), value / hours.length, 0.12);
    case "t": {
      const isOpenWater = getValues("lsm", "ci").every((fraction) => fraction === 0);
      return isOpenWater ? isRoundedFrom(hour.waterTemp_c, value - ZERO_CELSIUS_K, 0.1) : null;
    }
    case "swh":
      return isRoundedFrom(hour.waveSig_m, value, 0.01);
    case "shww":
      return matchesTrain(hour.windSea, getValues("shww", "mpww", "wvdir"));
    case "shts":
      return hour.swells.some((swell) => matchesTrain(swell, getValues("shts", "mpts", "swdir")));
    case "pmtf":
      return hour.aqi === airQualityIndex(value);
    default:
      return null;
  }
}

/** One result for each served field of `file` that has a value at the node. */
export function compareServedHours(
  file: ReferenceFile,
  nodeIndex: number,
  servedHours: readonly HourlyPoint[],
): boolean[] {
  const hourByTime = new Map(servedHours.map((hour) => [Date.parse(hour.time), hour]));
  return file.fields.flatMap((field) => {
    const runTime = Date.parse(field.run);
    // An hour's value covers the hour before it, so a window's first served hour is its second.
    const start = runTime + Math.min(field.startStep + 1, field.endStep) * HOUR;
    const times = wholeHoursIn({ start, end: runTime + (field.endStep + 1) * HOUR });
    const hours = times.map((time) => hourByTime.get(time)!);
    return compareField(file, field, nodeIndex, hours) ?? [];
  });
}

export function createMatchFigure(name: string, matches: readonly boolean[]): Figure {
  const matchCount = matches.filter(Boolean).length;
  return {
    name,
    measured: `${matchCount} of ${matches.length} values match`,
    target: { text: "all", met: matchCount > 0 && matchCount === matches.length },
  };
}
