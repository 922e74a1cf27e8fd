import { assertCorrectionsMatch, corrections } from "../corrections";
import { isTownName } from "../gauges/names";
import type { SeaGraph } from "../sea/graph";
import { assertOnCoastline } from "../sea/shore";
import { createSpatialIndex } from "../spatialIndex";
import type { Town } from "./loadTowns";

/** A well-known beach ranks in search results like a town of this size. */
const EQUIVALENT_POPULATION = 60_000;
const REPLACEMENT_RADIUS_KM = 25;

/** Adds the places of corrections.json. Each replaces a nearby town of the same name, if any. */
function addPlaces(sea: SeaGraph, towns: readonly Town[]): Town[] {
  const townIndex = createSpatialIndex(towns);
  const result = new Set(towns);
  for (const [label, [lat, lon]] of corrections.addedPlaces) {
    const [name, country] = label.split(", ");
    const position = { lat, lon };
    assertOnCoastline(sea, label, position);

    const filter = (town: Town): boolean => town.country === country;
    const replaced = townIndex
      .findNear(position, { radiusKm: REPLACEMENT_RADIUS_KM, filter })
      .find((town) => isTownName(town, name));
    if (replaced) result.delete(replaced);
    const { regionCode, countyCode } =
      replaced ?? townIndex.findNear(position, { limit: 1, filter })[0];
    result.add({
      name,
      lat,
      lon,
      country,
      regionCode,
      countyCode,
      aliases: replaced?.aliases ?? [],
      alternateNames: replaced?.alternateNames ?? [],
      population: Math.max(replaced?.population ?? 0, EQUIVALENT_POPULATION),
      isIndependent: true,
    });
  }
  return [...result];
}

function getLabel({ name, country }: Town): string {
  return `${name}, ${country}`;
}

function correctNames(town: Town): Town {
  const label = getLabel(town);
  return {
    ...town,
    name: corrections.townNames.get(label) ?? town.name,
    aliases: [town.name, ...town.aliases, ...(corrections.townAliases.get(label) ?? [])],
  };
}

/** Applies the `addedPlaces`, `townNames` and `townAliases` sections of corrections.json. */
export function correctTowns(sea: SeaGraph, towns: readonly Town[]): Town[] {
  const allTowns = addPlaces(sea, towns);
  const labels = allTowns.map(getLabel);
  assertCorrectionsMatch("townNames", labels);
  assertCorrectionsMatch("townAliases", labels);
  return allTowns.map(correctNames);
}
