// Selects the catalogue's locations from the gauges and the towns.
import { groupDuplicates, hasSamePosition, SAME_NAME_RADIUS_KM } from "./duplicates";
import { findInlandGauge } from "./gauges/assignment";
import type { TideGauge } from "./gauges/loadGauges";
import { isPrimaryTownName, isTownName } from "./gauges/names";
import { stripQualifier } from "./names";
import { mapWithProgress } from "./progress";
import type { SeaGraph } from "./sea/graph";
import { findShore, isOnWaterfront, type ShorePosition } from "./sea/shore";
import type { SpatialIndex } from "./spatialIndex";
import type { Town } from "./towns/loadTowns";

export interface Site extends ShorePosition {
  name: string;
  /** Further names that find the site in a search. */
  aliases: string[];
  town?: Town;
  ownGauge?: TideGauge;
}

type TownSite = Site & { town: Town };

/** The gazetteer lists housing estates and numbered city sectors as places. */
const HOUSING_ESTATE_PATTERN = / (Estate|Court|Terrace|Gardens?)$/;
const NUMBERED_SECTOR_PATTERN = / \d\d$/;

/** A part of a city is listed only if it is on the waterfront. */
function isDistinctPlace({ town, shore }: TownSite): boolean {
  if (NUMBERED_SECTOR_PATTERN.test(town.name)) return false;
  return town.isIndependent || (isOnWaterfront(shore) && !HOUSING_ESTATE_PATTERN.test(town.name));
}

/** The largest of `towns` that has the gauge's name, preferring primary names to alternates. */
function findNamesakeTown(gauge: TideGauge, towns: readonly Town[]): Town | undefined {
  const names = [gauge.name, ...gauge.aliases].map(stripQualifier);
  const largestFirst = towns.toSorted((a, b) => b.population - a.population);
  return (
    largestFirst.find((town) => names.some((name) => isPrimaryTownName(town, name))) ??
    // The alternate names of US towns are mostly former names, which now denote other places.
    largestFirst.find(
      (town) => town.country !== "US" && names.some((name) => isTownName(town, name)),
    )
  );
}

/** Pairs each town with the first gauge that has its name. */
function createGaugeSites(gauges: readonly TideGauge[], townIndex: SpatialIndex<Town>): Site[] {
  const pairedTowns = new Set<Town>();
  const filter = (town: Town): boolean => !pairedTowns.has(town);
  return gauges.map((gauge) => {
    const town = findNamesakeTown(
      gauge,
      townIndex.findNear(gauge, { radiusKm: SAME_NAME_RADIUS_KM, filter }),
    );
    if (town) pairedTowns.add(town);
    const { lat, lon, shore } = gauge;
    const aliases = [gauge.name, ...gauge.aliases, ...(town?.aliases ?? [])];
    return { lat, lon, shore, name: town?.name ?? gauge.name, aliases, town, ownGauge: gauge };
  });
}

function createTownSite(sea: SeaGraph, town: Town): TownSite {
  const { lat, lon, name, aliases } = town;
  return { lat, lon, name, aliases, town, shore: findShore(sea, town) };
}

/** Two gauges are never merged here, because `loadGauges` has already deduplicated them. */
function isSameSiteLocation(a: Site, b: Site): boolean {
  return hasSamePosition(a, b) && !(a.ownGauge && b.ownGauge);
}

/** Keeps the position and gauge of the first site, and takes the name of the largest town. */
function mergeSites(group: Site[]): Site {
  const [first] = group;
  const [largest] = group
    .filter((site) => site === first || site.town?.isIndependent)
    .sort((a, b) => (b.town?.population ?? -1) - (a.town?.population ?? -1));
  const aliases = group.flatMap((site) => [site.name, ...site.aliases]);
  return { ...first, name: largest.name, town: largest.town, aliases };
}

export function selectSites(
  sea: SeaGraph,
  townIndex: SpatialIndex<Town>,
  gaugeIndex: SpatialIndex<TideGauge>,
): Site[] {
  const gaugeSites = createGaugeSites(gaugeIndex.items, townIndex);
  const pairedTowns = new Set(gaugeSites.map(({ town }) => town));
  const unpairedTowns = townIndex.items.filter((town) => !pairedTowns.has(town));
  const townSites = mapWithProgress("Finding coastal towns", unpairedTowns, (town) =>
    createTownSite(sea, town),
  )
    .filter((site) => site.shore || findInlandGauge(site, gaugeIndex))
    .filter(isDistinctPlace)
    .sort((a, b) => b.town.population - a.town.population);
  return groupDuplicates([...gaugeSites, ...townSites], isSameSiteLocation).map(mergeSites);
}
