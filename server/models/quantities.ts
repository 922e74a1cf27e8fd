// What is stored for a station. Databases hold these codes, orders and scales: add, but never alter.
import type { Sources } from "@/forecastSchema";

export type Kind = keyof Sources;

/** Which of a station's nodes a sample is from. */
export type Point = "coast" | "sea" | "water" | "waves" | "nearest";

/** A sample is (value − low) × perUnit, in 16 bits. */
export interface Scale {
  low: number;
  perUnit: number;
}

// Where a value is served as stored, an odd number of samples make up the API's last digit, so that
// rounding twice gives the same as rounding once.
const CELSIUS = { low: -125, perUnit: 250 };
const PERCENT = { low: -10, perUnit: 125 };
const HECTOPASCALS = { low: 840, perUnit: 250 };
const KILOMETRES = { low: 0, perUnit: 250 };
const KPH = { low: 0, perUnit: 110 };
const SIGNED_KPH = { low: -450, perUnit: 70 };
const MILLIMETRES = { low: -1, perUnit: 32 };
const METRES = { low: 0, perUnit: 1500 };
const SECONDS = { low: 0, perUnit: 250 };
const DEGREES = { low: -1, perUnit: 125 };
const MICROGRAMS = { low: -1, perUnit: 40 };

export const SWELLS = ["swell 1", "swell 2", "swell 3"] as const;
export const TRAINS = [...SWELLS, "wind sea"] as const;
export type Train = (typeof TRAINS)[number];

interface Layout<P extends string> {
  code: number;
  kind: Kind;
  points: Point[];
  parts: P[];
  scales: Scale[];
}

function layout<P extends string>(
  code: number,
  kind: Kind,
  points: Point[],
  scales: Record<P, Scale>,
): Layout<P> {
  return { code, kind, points, parts: Object.keys(scales) as P[], scales: Object.values(scales) };
}

const BOTH: Point[] = ["coast", "sea"];

const LAYOUTS = {
  wind: layout(1, "weather", BOTH, { "eastward wind": SIGNED_KPH, "northward wind": SIGNED_KPH }),
  gust: layout(2, "weather", BOTH, { gust: KPH }),
  pressure: layout(3, "weather", BOTH, { pressure: HECTOPASCALS }),
  temperature: layout(4, "weather", BOTH, { temperature: CELSIUS }),
  "dew point": layout(5, "weather", BOTH, { "dew point": CELSIUS }),
  humidity: layout(6, "weather", BOTH, { humidity: PERCENT }),
  cloud: layout(7, "weather", BOTH, { cloud: PERCENT }),
  visibility: layout(8, "weather", BOTH, { visibility: KILOMETRES }),
  rain: layout(9, "weather", BOTH, { rain: MILLIMETRES }),
  water: layout(10, "weather", ["water"], { "surface temperature": CELSIUS, "ice cover": PERCENT }),
  waves: layout(11, "waves", ["waves"], {
    "wave height": METRES,
    "swell 1 height": METRES,
    "swell 1 period": SECONDS,
    "swell 1 direction": DEGREES,
    "swell 2 height": METRES,
    "swell 2 period": SECONDS,
    "swell 2 direction": DEGREES,
    "swell 3 height": METRES,
    "swell 3 period": SECONDS,
    "swell 3 direction": DEGREES,
    "wind sea height": METRES,
    "wind sea period": SECONDS,
    "wind sea direction": DEGREES,
  }),
  "PM2.5": layout(12, "air", ["nearest"], { "PM2.5": MICROGRAMS }),
};

/** The parts of a quantity always come from one run, and are replaced together. */
export type Quantity = keyof typeof LAYOUTS;
/** One model field. */
export type Part = (typeof LAYOUTS)[Quantity]["parts"][number];

export const QUANTITIES = Object.keys(LAYOUTS) as Quantity[];

export function layoutOf(quantity: Quantity): Layout<Part> {
  return LAYOUTS[quantity];
}

export function quantitiesOf(kind: Kind): Quantity[] {
  return QUANTITIES.filter((quantity) => LAYOUTS[quantity].kind === kind);
}
