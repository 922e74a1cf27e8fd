import { allStations } from "@/stations/catalogue";
import { searchStations } from "@/stations/search";

export const [BREST] = searchStations("Brest France");

/** The catalogue's station at the gauge itself, not a place that borrows its tides. */
export function findGaugeStation(gaugeId) {
  return allStations().find(({ gauge }) => gauge?.id === gaugeId && gauge.distance_km === 0);
}
