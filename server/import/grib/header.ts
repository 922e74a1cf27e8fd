import type { Position } from "@/geometry";
import type { GribField } from "./gribFile";

export type Statistic = "instant" | "mean" | "total" | "maximum" | "other" | "unknown";

/** What a GRIB2 field says that it is. */
export interface Header {
  centre: number;
  process: number;
  /** Discipline/category/number. */
  code: string;
  template: number;
  levelType: number;
  level: number;
  /** NaN unless the template is for aerosols. */
  aerosolType: number;
  statistic: Statistic;
  run: number;
  /** In hours after the run, and NaN in a unit that has no fixed length. */
  start: number;
  end: number;
}

export interface GridHeader {
  /** Equal for fields on the same grid. */
  key: string;
  type: string;
  columns: number;
  rows: number;
  first: Position;
  last: Position;
  /** Rounded, so the corners give a grid's steps more exactly. */
  increment: Position;
  scanningMode: number;
  /** The wind components follow the grid's axes, not east and north. */
  windsFollowGrid: boolean;
}

// WMO code tables 4.4 and 4.10.
const SECONDS_PER_UNIT: Record<number, number> = {
  0: 60,
  1: 3600,
  2: 86_400,
  10: 10_800,
  11: 21_600,
  12: 43_200,
  13: 1,
};
const STATISTICS: Record<number, Statistic> = {
  0: "mean",
  1: "total",
  2: "maximum",
  255: "unknown",
};

export function headerOf({ number }: GribField): Header {
  const hours = (key: string, unitKey: string): number =>
    (number(key) * SECONDS_PER_UNIT[number(unitKey)]) / 3600;
  const statistic = number("typeOfStatisticalProcessing");
  const isInstant = Number.isNaN(statistic);
  const start = hours("forecastTime", "indicatorOfUnitOfTimeRange");
  return {
    centre: number("centre"),
    process: number("generatingProcessIdentifier"),
    code: ["discipline", "parameterCategory", "parameterNumber"].map(number).join("/"),
    template: number("productDefinitionTemplateNumber"),
    levelType: number("typeOfFirstFixedSurface"),
    level:
      number("scaledValueOfFirstFixedSurface") / 10 ** number("scaleFactorOfFirstFixedSurface"),
    aerosolType: number("aerosolType"),
    statistic: isInstant ? "instant" : (STATISTICS[statistic] ?? "other"),
    run: Date.UTC(
      number("year"),
      number("month") - 1,
      number("day"),
      number("hour"),
      number("minute"),
    ),
    start,
    end: isInstant ? start : start + hours("lengthOfTimeRange", "indicatorOfUnitForTimeRange"),
  };
}

export function gridHeaderOf({ number, text }: GribField): GridHeader {
  const corner = (which: string): Position => ({
    lat: number(`latitudeOf${which}GridPointInDegrees`),
    lon: number(`longitudeOf${which}GridPointInDegrees`),
  });
  return {
    key: text("md5GridSection"),
    type: text("gridType"),
    columns: number("Nx"),
    rows: number("Ny"),
    first: corner("First"),
    last: corner("Last"),
    increment: {
      lat: number("jDirectionIncrementInDegrees"),
      lon: number("iDirectionIncrementInDegrees"),
    },
    scanningMode: number("scanningMode"),
    windsFollowGrid: (number("resolutionAndComponentFlags") & 0b1000) !== 0,
  };
}
