import packed from "@/assets/data/stations.json";
import type { Station } from "@/station";
import { once } from "@/stations/once";

export interface PositionColumns {
  lats: readonly number[];
  lons: readonly number[];
}

const lines = once(() => ({
  ids: packed.ids.split("\n"),
  details: packed.details.split("\n"),
  areas: packed.areas.split("\n"),
  gauges: packed.gauges.split("\n"),
}));

const rowsById = once(() => {
  const rows = new Map<string, number>();
  lines().ids.forEach((id, row) => rows.set(id, row));
  return rows;
});

const decoded = new Map<number, Station>();

function decodeTides(
  gaugeIndex?: string,
  km?: string,
): Pick<Station, "gauge" | "meanSpringRange_m"> {
  if (gaugeIndex === undefined) return { meanSpringRange_m: null, gauge: null };
  const [id, name, range] = lines().gauges[Number(gaugeIndex)].split("|");
  return { meanSpringRange_m: Number(range), gauge: { id, name, distance_km: Number(km) } };
}

function decode(row: number): Station {
  const { ids, details, areas } = lines();
  const [name, bearing, gaugeIndex, gaugeKm] = details[row].split("|");
  const [region, country, timezone] = areas[packed.areaIndexes[row]].split("|");
  return {
    id: ids[row],
    name,
    region: region || null,
    country,
    lat: packed.lats[row],
    lon: packed.lons[row],
    timezone,
    seawardBearing_deg: bearing === "" ? null : Number(bearing),
    ...decodeTides(gaugeIndex, gaugeKm),
  };
}

export function stationCount(): number {
  return packed.lats.length;
}

/** Rows run from the best-known place to the least. A row always gives the same object. */
export function stationAt(row: number): Station {
  const station = decoded.get(row) ?? decode(row);
  decoded.set(row, station);
  return station;
}

export function findStation(id: string): Station | undefined {
  const row = rowsById().get(id);
  return row === undefined ? undefined : stationAt(row);
}

/** Decodes every row, which is too slow for a screen. */
export function allStations(): Station[] {
  return Array.from({ length: stationCount() }, (_, row) => stationAt(row));
}

/** By row, with no station decoded. */
export function stationPositions(): PositionColumns {
  return { lats: packed.lats, lons: packed.lons };
}
