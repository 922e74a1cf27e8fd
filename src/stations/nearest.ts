import { distanceKm, type Position } from "@/geometry";
import type { Station } from "@/station";
import { stationAt, stationPositions } from "@/stations/catalogue";

export interface NearbyStation {
  station: Station;
  distance_km: number;
}

const RADIANS = Math.PI / 180;

/** Nearest first. */
export function nearestStations(position: Position, count: number): NearbyStation[] {
  const { lats, lons } = stationPositions();
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
  const cosine = Math.cos(position.lat * RADIANS);
  return lats
    .map((lat, row) => ({
      row,
      apart:
        haversine(lat - position.lat) +
        cosine * Math.cos(lat * RADIANS) * haversine(lons[row] - position.lon),
    }))
    .sort((a, b) => a.apart - b.apart)
    .slice(0, count)
    .map(({ row }) => stationAt(row))
    .map((station) => ({ station, distance_km: distanceKm(position, station) }));
}
