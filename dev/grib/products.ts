// The fields and steps of NOAA's products, for generating synthetic model runs.
import type { GribKeys } from "./encode";
import { getWindowKeys, type NoaaField } from "./keys";

export type Product = "weather" | "waves" | "air";
/** In the field's GRIB unit. */
export type FieldRange = [name: NoaaField, min: number, max: number];

/** The weather product also has the masks LAND and ICEC, which each generator supplies. */
export const FIELD_RANGES: Record<Product, FieldRange[]> = {
  weather: [
    ["UGRD", -15, 15],
    ["VGRD", -15, 15],
    ["GUST", 0, 25],
    ["PRMSL", 98_000, 103_000],
    ["TMP", 275, 300],
    ["DPT", 270, 275],
    ["RH", 40, 100],
    ["TCDC", 0, 100],
    ["VIS", 500, 24_000],
    ["APCP", 0, 5],
    ["TMP_SURFACE", 275, 300],
  ],
  waves: [
    ["HTSGW", 1, 5],
    ["WVHGT", 0.1, 3],
    ["WVPER", 2, 8],
    ["WVDIR", 0, 360],
    ["SWELL1", 1, 3],
    ["SWPER1", 8, 16],
    ["SWDIR1", 0, 360],
    ["SWELL2", 0.5, 1],
    ["SWPER2", 6, 18],
    ["SWDIR2", 0, 360],
    ["SWELL3", 0.1, 0.5],
    ["SWPER3", 5, 20],
    ["SWDIR3", 0, 360],
  ],
  air: [["PMTF", 1, 80]],
};

const LAST_HOURLY_STEP = 120;
const LAST_AIR_STEP = 120;
const RAIN_BUCKET_HOURS = 6;

/** The forecast hours that NOAA publishes for `product`, up to and including `lastHour`. */
export function listSteps(product: Product, lastHour: number): number[] {
  const hours = Array.from({ length: lastHour + 1 }, (_, hour) => hour);
  return product === "air"
    ? hours.filter((hour) => hour <= LAST_AIR_STEP && hour % 3 === 0)
    : hours.filter((hour) => hour <= LAST_HOURLY_STEP || hour % 3 === 0);
}

/** Returns null if the field is not supplied at `step`. */
export function getStepKeys(name: NoaaField, step: number): GribKeys | null {
  if (name === "LAND" && step > 0) return null;
  if (name !== "APCP") return { forecastTime: step };
  if (step === 0) return null;
  const bucketStart = RAIN_BUCKET_HOURS * Math.floor((step - 1) / RAIN_BUCKET_HOURS);
  return getWindowKeys("total", bucketStart, step);
}

/** Deterministic noise in [0, 1). */
export function hashToUnit(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43_758.5453) % 1;
}
