import type { MapRegion } from "@/mapSurface";
import type { Station } from "@/station";
import { findStation, stationAt, stationCount } from "@/stations/catalogue";

const LOCAL_LON_SPAN = 0.3;
const COUNTRY_LON_SPAN = 24;
const NORTH_ATLANTIC: MapRegion = { lat: 40, lon: -10, lonSpan: 60 };
/** Rows are sorted best-known first. Decoding all of them would delay the map. */
const MAX_SCANNED_ROWS = 1500;

function findTopStation(country: string | null): Station | undefined {
  for (let row = 0; row < Math.min(MAX_SCANNED_ROWS, stationCount()); row++) {
    if (stationAt(row).country === country) return stationAt(row);
  }
}

/** Centred on `stationId` or, without one, on the best-known station of `country`. */
export function getInitialRegion(stationId: string | undefined, country: string | null): MapRegion {
  const station = stationId === undefined ? undefined : findStation(stationId);
  if (station) return { lat: station.lat, lon: station.lon, lonSpan: LOCAL_LON_SPAN };
  const topStation = findTopStation(country);
  if (topStation) return { lat: topStation.lat, lon: topStation.lon, lonSpan: COUNTRY_LON_SPAN };
  return NORTH_ATLANTIC;
}
