import { distanceKm } from "@/geometry";
import { fold } from "@/stations/fold";
import { SAME_NAME_RADIUS_KM } from "../duplicates";
import { createSpatialIndex, type SpatialIndex } from "../spatialIndex";
import { loadCities1000, loadCities500, type DetailedGeoName, type GeoName } from "./geoNames";

export interface Town extends GeoName {
  /** Further names that find the town in a search. */
  aliases: string[];
  /** The name in other languages, used only to match gauges. */
  alternateNames: string[];
  population: number;
  /** False for a part of a city, and for a place only in cities1000, which has no feature codes. */
  isIndependent: boolean;
}

const SAME_POINT_RADIUS_KM = 0.05;
/** Historical, abandoned and destroyed places. */
const DEFUNCT_FEATURE_CODES = new Set(["PPLH", "PPLQ", "PPLW"]);
const DISTRICT_FEATURE_CODE = "PPLX";
const CITIES1000_MIN_POPULATION = 1000;

function isExactMatch(older: DetailedGeoName, newer: GeoName): boolean {
  return older.country === newer.country && older.name === newer.name;
}

function isRenamedMatch(older: DetailedGeoName, newer: GeoName): boolean {
  if (distanceKm(older, newer) < SAME_POINT_RADIUS_KM) return true;
  return (
    older.country === newer.country &&
    (older.alternateNames.includes(newer.name) || fold(older.name) === fold(newer.name))
  );
}

/** cities1000 has no GeoNames ids, so the extracts are joined by name and position. */
function joinExtracts(older: DetailedGeoName[], newer: GeoName[]): Map<DetailedGeoName, GeoName> {
  const olderIndex = createSpatialIndex(older);
  const matches = new Map<DetailedGeoName, GeoName>();
  const unmatched = new Set(newer);
  for (const isMatch of [isExactMatch, isRenamedMatch]) {
    for (const entry of unmatched) {
      const match = olderIndex
        .findNear(entry, { radiusKm: SAME_NAME_RADIUS_KM })
        .find((candidate) => !matches.has(candidate) && isMatch(candidate, entry));
      if (!match) continue;
      matches.set(match, entry);
      unmatched.delete(entry);
    }
  }
  return matches;
}

/** Regions have been redrawn since cities500 was extracted, and some of their codes reused. */
function updateRegion(town: GeoName, newerIndex: SpatialIndex<GeoName>): GeoName {
  const neighbours = newerIndex.findNear(town, {
    radiusKm: 100,
    limit: 8,
    filter: ({ country }) => country === town.country,
  });
  if (neighbours.length === 0) return town;
  if (neighbours.some(({ regionCode }) => regionCode === town.regionCode)) return town;
  return { ...town, regionCode: neighbours[0].regionCode, countyCode: neighbours[0].countyCode };
}

/** Every town in the gazetteer, coastal or not. */
export function loadTowns(): Town[] {
  const older = loadCities500();
  const newer = loadCities1000();
  const matches = joinExtracts(older, newer);
  const newerIndex = createSpatialIndex(newer);
  const olderTowns = older
    .filter((entry) => !DEFUNCT_FEATURE_CODES.has(entry.featureCode))
    .filter((entry) => entry.population > 0 || matches.has(entry))
    .map((entry): Town => ({
      ...entry,
      ...(matches.get(entry) ?? updateRegion(entry, newerIndex)),
      aliases: [entry.name],
      isIndependent: entry.featureCode !== DISTRICT_FEATURE_CODE,
    }));
  const matched = new Set(matches.values());
  const newerTowns = newer
    .filter((entry) => !matched.has(entry))
    .map((entry): Town => ({
      ...entry,
      aliases: [],
      alternateNames: [],
      population: CITIES1000_MIN_POPULATION,
      isIndependent: false,
    }));
  return [...olderTowns, ...newerTowns];
}
