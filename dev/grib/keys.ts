// The header keys of NOAA's fields, by NOAA's short names. They are independent of the import's
// field table, so that tests check that table.
import { wrapDegrees } from "@/geometry";
import type { GribKeys } from "./encode";

const MICRODEGREES_PER_DEGREE = 1e6;
const GFS_PROCESS_ID = 96;
const GFS_WAVE_PROCESS_ID = 11;

export function getFieldKeys(code: string, levelType: number, level = 0): GribKeys {
  const [discipline, parameterCategory, parameterNumber] = code.split("/").map(Number);
  return {
    centre: 7,
    discipline,
    generatingProcessIdentifier: code.startsWith("10/0/") ? GFS_WAVE_PROCESS_ID : GFS_PROCESS_ID,
    parameterCategory,
    parameterNumber,
    typeOfFirstFixedSurface: levelType,
    scaleFactorOfFirstFixedSurface: 0,
    scaledValueOfFirstFixedSurface: level,
  };
}

export const NOAA_FIELDS = {
  UGRD: getFieldKeys("0/2/2", 103, 10),
  VGRD: getFieldKeys("0/2/3", 103, 10),
  GUST: getFieldKeys("0/2/22", 1),
  PRMSL: getFieldKeys("0/3/1", 101),
  TMP: getFieldKeys("0/0/0", 103, 2),
  DPT: getFieldKeys("0/0/6", 103, 2),
  RH: getFieldKeys("0/1/1", 103, 2),
  TCDC: getFieldKeys("0/6/1", 10),
  VIS: getFieldKeys("0/19/0", 1),
  APCP: getFieldKeys("0/1/8", 1),
  TMP_SURFACE: getFieldKeys("0/0/0", 1),
  ICEC: getFieldKeys("10/2/0", 1),
  LAND: getFieldKeys("2/0/0", 1),
  HTSGW: getFieldKeys("10/0/3", 1, 1),
  WVHGT: getFieldKeys("10/0/5", 1, 1),
  WVPER: getFieldKeys("10/0/6", 1, 1),
  WVDIR: getFieldKeys("10/0/4", 1, 1),
  SWELL1: getFieldKeys("10/0/8", 241, 1),
  SWPER1: getFieldKeys("10/0/9", 241, 1),
  SWDIR1: getFieldKeys("10/0/7", 241, 1),
  SWELL2: getFieldKeys("10/0/8", 241, 2),
  SWPER2: getFieldKeys("10/0/9", 241, 2),
  SWDIR2: getFieldKeys("10/0/7", 241, 2),
  SWELL3: getFieldKeys("10/0/8", 241, 3),
  SWPER3: getFieldKeys("10/0/9", 241, 3),
  SWDIR3: getFieldKeys("10/0/7", 241, 3),
  PMTF: {
    productDefinitionTemplateNumber: 48,
    ...getFieldKeys("0/13/193", 1),
    aerosolType: 62_000,
  },
};
export type NoaaField = keyof typeof NOAA_FIELDS;

export interface GridBounds {
  north: number;
  south: number;
  west: number;
  /** May exceed 180 or 360. */
  east: number;
}

/** Rows run from north to south. */
export function getGridKeys({ north, south, west, east }: GridBounds, spacingDeg = 0.25): GribKeys {
  const [Ni, Nj] = [east - west, north - south].map(
    (extent) => Math.round(extent / spacingDeg) + 1,
  );
  return {
    Ni,
    Nj,
    numberOfDataPoints: Ni * Nj,
    latitudeOfFirstGridPoint: north * MICRODEGREES_PER_DEGREE,
    latitudeOfLastGridPoint: south * MICRODEGREES_PER_DEGREE,
    longitudeOfFirstGridPoint: wrapDegrees(west) * MICRODEGREES_PER_DEGREE,
    longitudeOfLastGridPoint: wrapDegrees(east) * MICRODEGREES_PER_DEGREE,
    iDirectionIncrement: spacingDeg * MICRODEGREES_PER_DEGREE,
    jDirectionIncrement: spacingDeg * MICRODEGREES_PER_DEGREE,
  };
}

/** `run` is an ISO 8601 time in UTC. */
export function getRunKeys(run: string): GribKeys {
  const [year, month, day, hour] = run.split(/\D/).map(Number);
  return { year, month, day, hour };
}

/** WMO code table 4.10. */
const STATISTIC_CODES = { mean: 0, total: 1, maximum: 2, unknown: 255 };

/** `start` and `end` are hours after the run. */
export function getWindowKeys(
  statistic: keyof typeof STATISTIC_CODES,
  start: number,
  end: number,
): GribKeys {
  return {
    productDefinitionTemplateNumber: 8,
    typeOfStatisticalProcessing: STATISTIC_CODES[statistic],
    forecastTime: start,
    indicatorOfUnitForTimeRange: 1,
    lengthOfTimeRange: end - start,
  };
}
