// A search result shows a station's name, region and country, so that triple must be unique.
import { distanceKm } from "@/geometry";
import type { StationRow } from "./buildStations";
import { stripQualifier } from "./names";
import type { SpatialIndex } from "./spatialIndex";
import type { Town } from "./towns/loadTowns";

/** A gauge this close to a station with the same name is in that town's outer harbour. */
const OUTER_HARBOUR_RADIUS_KM = 40;
const LANDMARK_RADIUS_KM = 25;

/** The largest town near `row`, or else the nearest. */
function findLandmark(row: StationRow, townIndex: SpatialIndex<Town>): Town {
  const filter = (town: Town): boolean => town.name !== row.name && town.country === row.country;
  const [largest] = townIndex
    .findNear(row, { radiusKm: LANDMARK_RADIUS_KM, filter })
    .sort((a, b) => b.population - a.population);
  return largest ?? townIndex.findNear(row, { limit: 1, filter })[0];
}

/** Appends a qualifier to each row that has the name, region and country of an earlier row. */
export function qualifyNamesakes(
  rows: readonly StationRow[],
  townIndex: SpatialIndex<Town>,
): StationRow[] {
  const rowsByLabel = new Map<string, StationRow>();
  return rows.map((row) => {
    const label = [row.name, row.region, row.country].join("|");
    const namesake = rowsByLabel.get(label);
    if (!namesake) {
      rowsByLabel.set(label, row);
      return row;
    }
    const isOuterHarbour =
      row.ownGauge && !namesake.ownGauge && distanceKm(row, namesake) <= OUTER_HARBOUR_RADIUS_KM;
    const qualifier = isOuterHarbour
      ? "tide gauge"
      : `near ${stripQualifier(findLandmark(row, townIndex).name)}`;
    return { ...row, name: `${row.name} (${qualifier})`, aliases: [row.name, ...row.aliases] };
  });
}
