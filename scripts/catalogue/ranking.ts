// Search returns equally good matches in row order, so rows are sorted by prominence.
import type { StationRow } from "./buildStations";
import { isTownName } from "./gauges/names";
import { stripQualifier } from "./names";
import type { SpatialIndex } from "./spatialIndex";
import type { Town } from "./towns/loadTowns";

type Rankable = Pick<StationRow, "name" | "lat" | "lon" | "town" | "ownGauge" | "tideSource">;

const MIN_TOWN_SCORE = 500;
const REFERENCE_GAUGE_SCORE = 3000;
const SUBORDINATE_GAUGE_SCORE = 1000;
const OWN_GAUGE_FACTOR = 4;
const NO_TIDES_FACTOR = 0.5;
/** For a further gauge of a city, such as "San Francisco (Pier 41)". */
const CITY_GAUGE_FACTOR = 0.25;
const CITY_QUERY = { radiusKm: 50, filter: (town: Town) => town.population > 50_000 };

/** A population, adjusted for how good the row's tides are. */
function getScore(row: Rankable, townIndex: SpatialIndex<Town>): number {
  if (row.town) {
    const score = Math.max(row.town.population, MIN_TOWN_SCORE);
    if (row.ownGauge) return score * OWN_GAUGE_FACTOR;
    return row.tideSource ? score : score * NO_TIDES_FACTOR;
  }
  const city = townIndex
    .findNear(row, CITY_QUERY)
    .find((town) => isTownName(town, stripQualifier(row.name)));
  if (city) return city.population * CITY_GAUGE_FACTOR;
  return row.ownGauge?.record.type === "reference"
    ? REFERENCE_GAUGE_SCORE
    : SUBORDINATE_GAUGE_SCORE;
}

export function sortByProminence<Row extends Rankable>(
  rows: readonly Row[],
  townIndex: SpatialIndex<Town>,
): Row[] {
  return rows
    .map((row) => ({ row, score: getScore(row, townIndex) }))
    .sort((a, b) => b.score - a.score)
    .map(({ row }) => row);
}
