// A synthetic model run on a small ocean grid. Stations are relocated onto it, which gives each of
// them every field, varying by the hour, in a fraction of the time that a global run takes.
import { appendFileSync } from "node:fs";
import type { Station } from "@/station";
import { encodeMessage, type FieldValues } from "./encode";
import { getGridKeys, getRunKeys, NOAA_FIELDS, type NoaaField } from "./keys";
import { FIELD_RANGES, getStepKeys, hashToUnit, listSteps } from "./products";

const SPACING_DEG = 0.25;
const STATIONS_PER_ROW = 45;
const MAX_STATIONS = STATIONS_PER_ROW ** 2;
/** In the South Pacific, far from any shoreline. Columns alternate between sea and land. */
const ORIGIN = { lat: -45, lon: -140 };
const GRID = getGridKeys({
  south: ORIGIN.lat,
  north: ORIGIN.lat + STATIONS_PER_ROW * SPACING_DEG,
  west: ORIGIN.lon,
  east: ORIGIN.lon + 2 * STATIONS_PER_ROW * SPACING_DEG,
});

const isLand = (lon: number): boolean => Math.round((lon - ORIGIN.lon) / SPACING_DEG) % 2 === 1;

/** Moves each station onto a land node of its own, facing the sea node to its west. */
export function relocateStations(stations: readonly Station[]): Station[] {
  if (stations.length > MAX_STATIONS) {
    throw new Error(`stations.length is ${stations.length}, but the grid holds ${MAX_STATIONS}.`);
  }
  return stations.map((station, index) => ({
    ...station,
    lat: ORIGIN.lat + Math.floor(index / STATIONS_PER_ROW) * SPACING_DEG,
    lon: ORIGIN.lon + (2 * (index % STATIONS_PER_ROW) + 1) * SPACING_DEG,
    seawardBearing_deg: 270,
  }));
}

/** In [0, 1]: a four-day cycle plus a daily one, with a phase that differs by node and field. */
function computeFraction(lat: number, lon: number, fieldIndex: number, step: number): number {
  const phase = hashToUnit(lat + fieldIndex, lon);
  const getCycle = (periodHours: number): number =>
    Math.sin(2 * Math.PI * (step / periodHours + phase));
  return 0.5 + 0.3 * getCycle(97) + 0.05 * getCycle(24);
}

/** Appends weather, waves and air quality to the file at `path`. `run` is an ISO 8601 time. */
export function writeCompactRun(path: string, run: string, lastHour: number): void {
  function appendField(name: NoaaField, step: number, values: FieldValues): void {
    const stepKeys = getStepKeys(name, step);
    if (!stepKeys) return;
    const keys = { ...NOAA_FIELDS[name], ...GRID, ...getRunKeys(run), ...stepKeys };
    appendFileSync(path, encodeMessage(keys, values));
  }

  appendField("LAND", 0, (_lat, lon) => Number(isLand(lon)));
  appendField("ICEC", 0, 0);
  for (const product of ["weather", "waves", "air"] as const) {
    for (const step of listSteps(product, lastHour)) {
      FIELD_RANGES[product].forEach(([name, min, max], fieldIndex) =>
        appendField(name, step, (lat, lon) =>
          product === "waves" && isLand(lon)
            ? NaN
            : min + (max - min) * computeFraction(lat, lon, fieldIndex, step),
        ),
      );
    }
  }
}
