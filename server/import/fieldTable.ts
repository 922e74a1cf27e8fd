// The GRIB2 fields that the import reads.
import type { Part } from "../models/quantities";
import type { Header, Statistic } from "./grib/header";
import { ECMWF, NOAA } from "./modelNames";

export type FieldName = Part | "land mask";

interface Unit {
  symbol: string;
  /** No real field goes outside this. */
  possible: [number, number];
  toStored(value: number): number;
}

function unit(symbol: string, low: number, high: number, factor = 1, offset = 0): Unit {
  return { symbol, possible: [low, high], toStored: (value) => value * factor + offset };
}

/** Clamps to `max`, in the stored unit, values that would overflow a sample and read as unknown. */
function capUnit(max: number, { toStored, ...rest }: Unit): Unit {
  return { ...rest, toStored: (value) => Math.min(max, toStored(value)) };
}

// Packing can leave a value a little outside its natural bounds.
const KELVIN = unit("K", 150, 380, 1, -273.15);
const PERCENT = unit("%", -1, 120);
const FRACTION = unit("of 1", -0.01, 1.01, 100);
const PASCALS = unit("Pa", 84_000, 112_000, 0.01);
const WIND = unit("m/s", -125, 125, 3.6);
const GUST = unit("m/s", -0.1, 165, 3.6);
const VISIBILITY = capUnit(250, unit("m", -1, 1e6, 0.001));
const RAIN_MM = unit("mm", -1, 9000);
const RAIN_METRES = unit("m", -0.001, 9, 1000);
const HEIGHT = unit("m", -0.01, 40);
const PERIOD = unit("s", -0.1, 60);
const DIRECTION = unit("degrees", -1, 361);
const MICROGRAMS = capUnit(1600, unit("µg/m³", -1, 1e6));

export interface FieldRule {
  name: FieldName;
  code: string;
  /** A level type, or type:value where the value matters. */
  level: string;
  unit: Unit;
  statistics: Statistic[];
  /** Numbers from 192 up mean what each centre says. */
  centre?: number;
}

function rule(
  name: FieldName,
  code: string,
  level: string,
  unit: Unit,
  statistics: Statistic[] = ["instant"],
  centre?: number,
): FieldRule {
  return { name, code, level, unit, statistics, centre };
}

/**
 * Level types: 1 surface, 10 and 200 whole atmosphere, 101 mean sea level, 103 metres above ground,
 * 104 sigma, 241 place in a sequence. Of two rules with one name, the first is preferred.
 */
export const FIELD_RULES: FieldRule[] = [
  rule("eastward wind", "0/2/2", "103:10", WIND),
  rule("northward wind", "0/2/3", "103:10", WIND),
  rule("gust", "0/2/22", "1", GUST),
  rule("gust", "0/2/22", "103:10", GUST, ["instant", "maximum"]),
  rule("pressure", "0/3/1", "101", PASCALS),
  rule("pressure", "0/3/0", "101", PASCALS),
  rule("pressure", "0/3/192", "101", PASCALS, ["instant"], NOAA),
  rule("temperature", "0/0/0", "103:2", KELVIN),
  rule("dew point", "0/0/6", "103:2", KELVIN),
  rule("humidity", "0/1/1", "103:2", PERCENT),
  rule("cloud", "0/6/1", "10", PERCENT, ["instant", "mean"]),
  rule("cloud", "0/6/1", "200", PERCENT, ["instant", "mean"]),
  rule("cloud", "0/6/1", "1", PERCENT),
  rule("cloud", "0/6/192", "1", FRACTION, ["instant"], ECMWF),
  rule("visibility", "0/19/0", "1", VISIBILITY),
  rule("rain", "0/1/8", "1", RAIN_MM, ["total"]),
  rule("rain", "0/1/52", "1", RAIN_MM, ["total"]),
  rule("rain", "0/1/193", "1", RAIN_METRES, ["total"], ECMWF),
  rule("surface temperature", "0/0/0", "1", KELVIN),
  rule("ice cover", "10/2/0", "1", FRACTION),
  rule("land mask", "2/0/0", "1", FRACTION),

  rule("wave height", "10/0/3", "1", HEIGHT),
  rule("wind sea height", "10/0/5", "1", HEIGHT),
  rule("wind sea period", "10/0/6", "1", PERIOD),
  rule("wind sea direction", "10/0/4", "1", DIRECTION),
  ...([1, 2, 3] as const).flatMap((rank) => [
    rule(`swell ${rank} height`, "10/0/8", `241:${rank}`, HEIGHT),
    rule(`swell ${rank} period`, "10/0/9", `241:${rank}`, PERIOD),
    rule(`swell ${rank} direction`, "10/0/7", `241:${rank}`, DIRECTION),
    rule(`swell ${rank} height`, `10/0/${46 + rank}`, "1", HEIGHT),
    rule(`swell ${rank} period`, `10/0/${49 + rank}`, "1", PERIOD),
    rule(`swell ${rank} direction`, `10/0/${52 + rank}`, "1", DIRECTION),
  ]),

  rule("PM2.5", "0/13/193", "1", MICROGRAMS, ["instant", "mean"], NOAA),
  rule("PM2.5", "0/13/193", "104:1", MICROGRAMS, ["instant", "mean"], NOAA),
];

const TEMPLATES = { instant: 0, window: 8, aerosol: 48 };
/** Dust and sea salt have the same code and level as the total. */
const TOTAL_AEROSOL = 62_000;

/** By code, level and template. Whether the rule allows the field's time window is for the caller. */
export function ruleFor(header: Header): FieldRule | undefined {
  const { code, levelType, level, centre, template, aerosolType } = header;
  const isPlain = template === TEMPLATES.instant || template === TEMPLATES.window;
  if (!isPlain && !(template === TEMPLATES.aerosol && aerosolType === TOTAL_AEROSOL)) return;
  return FIELD_RULES.find(
    (candidate) =>
      candidate.code === code &&
      [`${levelType}`, `${levelType}:${level}`].includes(candidate.level) &&
      (candidate.centre ?? centre) === centre,
  );
}
