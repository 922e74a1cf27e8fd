import { z } from "zod";
import { DASH, numberText } from "@/text";

export const unitChoiceSchema = z.object({
  heightUnit: z.enum(["m", "ft"]),
  speedUnit: z.enum(["kmh", "kn", "ms", "mph"]),
  pressureUnit: z.enum(["hPa", "inHg", "mmHg"]),
  tempUnit: z.enum(["C", "F"]),
});
export type UnitChoice = z.infer<typeof unitChoiceSchema>;

/** Shows a value held in the API's metric unit. */
export interface Unit {
  symbol: string;
  decimals: number;
  convert(metric: number): number;
  /** "1.5", or a dash. */
  number(metric: number | null): string;
  /** "1.5 m", or a dash. */
  text(metric: number | null): string;
}

function unit(symbol: string, perMetric: number, decimals: number, zero = 0): Unit {
  const convert = (metric: number): number => metric * perMetric + zero;
  const number = (metric: number | null): string =>
    metric === null ? DASH : numberText(convert(metric), decimals);
  const suffix = symbol === "%" ? symbol : ` ${symbol}`;
  const text = (metric: number | null): string =>
    metric === null ? DASH : number(metric) + suffix;
  return { symbol, decimals, convert, number, text };
}

const KM_PER_MILE = 1.609344;

const LENGTHS = {
  m: {
    height: unit("m", 1, 1),
    tideHeight: unit("m", 1, 2),
    rain: unit("mm", 1, 1),
    distance: unit("km", 1, 0),
    fineDistance: unit("km", 1, 1),
  },
  ft: {
    height: unit("ft", 1 / 0.3048, 1),
    tideHeight: unit("ft", 1 / 0.3048, 1),
    rain: unit("in", 1 / 25.4, 2),
    distance: unit("mi", 1 / KM_PER_MILE, 0),
    fineDistance: unit("mi", 1 / KM_PER_MILE, 1),
  },
};
const SPEEDS = {
  kmh: unit("km/h", 1, 0),
  kn: unit("kn", 1 / 1.852, 0),
  ms: unit("m/s", 1 / 3.6, 0),
  mph: unit("mph", 1 / KM_PER_MILE, 0),
};
const PRESSURES = {
  hPa: unit("hPa", 1, 0),
  inHg: unit("inHg", 1 / 33.8639, 2),
  mmHg: unit("mmHg", 1 / 1.333224, 0),
};
const TEMPERATURES = { C: unit("°C", 1, 0), F: unit("°F", 1.8, 0, 32) };
const FIXED = { period: unit("s", 1, 0), percent: unit("%", 1, 0) };

type Quantity = keyof typeof LENGTHS.m | keyof typeof FIXED | "speed" | "pressure" | "temperature";
export type Units = Record<Quantity, Unit>;

export function unitsFor(choice: UnitChoice): Units {
  return {
    ...LENGTHS[choice.heightUnit],
    ...FIXED,
    speed: SPEEDS[choice.speedUnit],
    pressure: PRESSURES[choice.pressureUnit],
    temperature: TEMPERATURES[choice.tempUnit],
  };
}
