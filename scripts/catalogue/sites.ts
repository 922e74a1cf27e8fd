// Selects the catalogue's locations from the gauges and the towns.
import { groupDuplicates, SAME_NAME_RADIUS_KM } from "./duplicates";
import { findInlandGauge } from "./gauges/assignment";
import type { TideGauge } from "./gauges/loadGauges";
import { isTownName } from "./gauges/names";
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

/** A place of unknown kind this close to another is assumed to be a housing estate or a quarter. */
const URBAN_RADIUS_KM = 2.5;
const BEACH_NAME_PATTERN = /\b(beach|plage|playa|platja|praia|strand|lido)\b/i;

function isDistinctPlace({ town, shore }: TownSite, townIndex: SpatialIndex<Town>): boolean {
  if (town.kind === "town") return true;
  if (!isOnWaterfront(shore)) return false;
  if (town.kind === "district" || BEACH_NAME_PATTERN.test(town.name)) return true;
  return townIndex.findNear(town, { radiusKm: URBAN_RADIUS_KM, limit: 2 }).length === 1;
}

/** Pairs each town with the first gauge that has its name. */
function createGaugeSites(gauges: readonly TideGauge[], townIndex: SpatialIndex<Town>): Site[] {
  const pairedTowns = new Set<Town>();
  return gauges.map((gauge) => {
    const { lat, lon, shore } = gauge;
    const names = [gauge.name, ...gauge.aliases];
    const town = townIndex
      .findNear(gauge, { radiusKm: SAME_NAME_RADIUS_KM })
      .filter((candidate) => names.some((name) => isTownName(candidate, stripQualifier(name))))
      .sort((a, b) => b.population - a.population)
      .find((candidate) => !pairedTowns.has(candidate));
    if (town) pairedTowns.add(town);
    const aliases = [...names, ...(town?.aliases ?? [])];
    return { lat, lon, shore, name: town?.name ?? gauge.name, aliases, town, ownGauge: gauge };
  });
}

function createTownSite(sea: SeaGraph, town: Town): TownSite {
  const { lat, lon, name, aliases } = town;
  return { lat, lon, name, aliases, town, shore: findShore(sea, town) };
}

/** Keeps the position and gauge of the first site, and takes the name of the largest town. */
function mergeSites(group: Site[]): Site {
  const [first] = group;
  const [largest] = group
    .filter((site) => site === first || site.town?.kind === "town")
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
    .filter((site) => isDistinctPlace(site, townIndex))
    .sort((a, b) => b.town.population - a.town.population);
  // Gauges are already deduplicated.
  return groupDuplicates([...gaugeSites, ...townSites], (a, b) => !a.ownGauge || !b.ownGauge).map(
    mergeSites,
  );
}
