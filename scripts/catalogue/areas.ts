import { getCountryData, type TCountryCode } from "countries-list";
import { find as findZones } from "geo-tz/all";
import zoneMetadata from "moment-timezone/data/meta/latest.json";
import type { Position } from "@/geometry";
import { fold } from "@/stations/fold";
import type { Site } from "./sites";
import type { SpatialIndex } from "./spatialIndex";
import { getAreaName } from "./towns/geoNames";
import type { Town } from "./towns/loadTowns";

export interface Area {
  country: string;
  region: string | null;
  /** Set in the United States: "CA" for California. */
  stateCode: string | null;
  county: string | null;
  timezone: string;
}

const NEIGHBOUR_QUERY = { radiusKm: 400, limit: 20 };

/** The first country that the tz database lists for a zone contains it. `Etc/` zones are absent. */
const countriesByZone = new Map(
  Object.values(zoneMetadata.zones).map(({ name, countries }) => [name, countries[0]]),
);

export function getCountryNames(country: string): { name: string; native: string } {
  return getCountryData(country as TCountryCode);
}

/** Undefined outside territorial waters. */
function findCivilZone({ lat, lon }: Position): string | undefined {
  return findZones(lat, lon).find((zone) => countriesByZone.has(zone));
}

function findTimezone(site: Site, townIndex: SpatialIndex<Town>): string {
  const zone =
    findCivilZone(site) ??
    townIndex.findNear(site, NEIGHBOUR_QUERY).map(findCivilZone).find(Boolean) ??
    site.ownGauge?.record.timezone;
  if (!zone || !countriesByZone.has(zone)) {
    throw new Error(`No civil time zone for "${site.name}" at [${site.lat}, ${site.lon}].`);
  }
  return zone;
}

/** The tide database often has the wrong country, so a gauge takes the area of a town in its zone. */
function findAreaTown(
  site: Site,
  timezone: string,
  townIndex: SpatialIndex<Town>,
): Town | undefined {
  const towns = townIndex.findNear(site, NEIGHBOUR_QUERY);
  return towns.find((town) => findCivilZone(town) === timezone);
}

export function findArea(site: Site, townIndex: SpatialIndex<Town>): Area {
  const timezone = findTimezone(site, townIndex);
  const town = site.town ?? findAreaTown(site, timezone, townIndex);
  const country = town?.country ?? countriesByZone.get(timezone)!;
  // The nearest town to a gauge on a river or sound is often in the next state.
  const gaugeState = country === "US" && !site.town ? site.ownGauge?.record.region_code : undefined;
  const regionCode = gaugeState?.replace("-", ".") ?? town?.regionCode ?? "";
  const region = getAreaName(regionCode);
  return {
    country,
    region: region && fold(region) !== fold(getCountryNames(country).name) ? region : null,
    stateCode: /^US\.(\w+)/.exec(regionCode)?.[1] ?? null,
    county: town ? getAreaName(town.countyCode) : null,
    timezone,
  };
}
