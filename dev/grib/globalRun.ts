// A synthetic model run with the grid, packing and steps of NOAA's global 0.25° files.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { positionAlong, type Position } from "@/geometry";
import { allStations } from "@/stations/catalogue";
import { once } from "@/stations/once";
import { copyWithKeys, encodeMessage, type FieldValues, type GribKeys } from "./encode";
import { getGridKeys, getRunKeys, NOAA_FIELDS, type NoaaField } from "./keys";
import { FIELD_RANGES, getStepKeys, hashToUnit, listSteps, type Product } from "./products";

const GLOBAL_GRID = getGridKeys({ north: 90, south: -90, west: 0, east: 359.75 });
const COMPLEX_PACKING = { bitsPerValue: 10, packingType: "grid_complex_spatial_differencing" };
const JPEG_2000_PACKING = { bitsPerValue: 10, packingType: "grid_jpeg" };
/** With this share of noise, a field decodes in about the time of a real one. */
const NOISE_FRACTION = 0.03;
const INLAND_KM = 15;

type Template = { name: NoaaField; message: Buffer };

function computeValue(lat: number, lon: number, min: number, max: number): number {
  const smooth = (1 + Math.sin(lat / 7) * Math.cos(lon / 9)) / 2;
  const fraction = (1 - NOISE_FRACTION) * smooth + NOISE_FRACTION * hashToUnit(lat, lon);
  return min + (max - min) * fraction;
}

/** Land is a third of the nodes, as in the real grid, plus one node inland of each station. */
function createLandMask(): (lat: number, lon: number) => boolean {
  const getNodeKey = ({ lat, lon }: Position): number =>
    Math.round(lat * 4) * 2000 + Math.round(lon * 4);
  const inlandKeys = new Set(
    allStations().map((station) =>
      getNodeKey(positionAlong(station, (station.seawardBearing_deg ?? 0) + 180, INLAND_KM)),
    ),
  );
  return (lat, lon) => lat > 72 || lat < -48 || inlandKeys.has(getNodeKey({ lat, lon }));
}

function createTemplate(name: NoaaField, values: FieldValues, packing: GribKeys): Template {
  return {
    name,
    message: encodeMessage({ ...NOAA_FIELDS[name], ...GLOBAL_GRID }, values, packing),
  };
}

/** Packing a global field is slow, so each is packed once and copied for every step. */
const getTemplates = once((): Record<Product, Template[]> => {
  const isLand = createLandMask();
  const createUnmasked = (product: Product): Template[] =>
    FIELD_RANGES[product].map(([name, min, max]) =>
      createTemplate(name, (lat, lon) => computeValue(lat, lon, min, max), COMPLEX_PACKING),
    );
  return {
    weather: [
      ...createUnmasked("weather"),
      createTemplate("ICEC", (lat) => Number(Math.abs(lat) > 70), COMPLEX_PACKING),
      createTemplate("LAND", (lat, lon) => Number(isLand(lat, lon)), COMPLEX_PACKING),
    ],
    waves: FIELD_RANGES.waves.map(([name, min, max]) =>
      createTemplate(
        name,
        (lat, lon) => (isLand(lat, lon) ? NaN : computeValue(lat, lon, min, max)),
        JPEG_2000_PACKING,
      ),
    ),
    air: createUnmasked("air"),
  };
});

/** Writes one file for each product and step. `run` is an ISO 8601 time. */
export function writeGlobalRun(
  outputDirectory: string,
  run: string,
  products: readonly Product[],
  lastHour: number,
): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const product of products) {
    for (const step of listSteps(product, lastHour)) {
      const messages = getTemplates()[product].flatMap(({ name, message }) => {
        const stepKeys = getStepKeys(name, step);
        return stepKeys ? [copyWithKeys(message, { ...getRunKeys(run), ...stepKeys })] : [];
      });
      writeFileSync(join(outputDirectory, `${product}-${step}.grib2`), Buffer.concat(messages));
    }
  }
}
