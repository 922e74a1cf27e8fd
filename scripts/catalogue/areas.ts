import { getCountryData, type TCountryCode } from "countries-list";
import { find as findZones } from "geo-tz/all";
import zoneMetadata from "moment-timezone/data/meta/latest.json";
import type { Position } from "@/geometry";
import { fold } from "@/stations/fold";
import { corrections } from "./corrections";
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

const ANTARCTIC_LATITUDE = -60;
const NEIGHBOUR_QUERY = { radiusKm: 400, limit: 20 };

/** The first country that the tz database lists for a zone contains it. `Etc/` zones are absent. */
const countriesByZone = new Map(
  Object.values(zoneMetadata.zones).map(({ name, countries }) => [name, countries[0]]),
);

function correctAreaName(name: string): string {
  return corrections.areaNames.get(name) ?? name;
}

export function getCountryNames(country: string): { name: string; native: string } {
  const { name, native } = getCountryData(country as TCountryCode);
  return { name: correctAreaName(name), native };
}

function getRegionName(regionCode: string, country: string): string | null {
  const name = getAreaName(regionCode);
  return name && fold(name) !== fold(getCountryNames(country).name) ? correctAreaName(name) : null;
}

/** Undefined outside territorial waters. */
function findCivilZone({ lat, lon }: Position): string | undefined {
  return findZones(lat, lon).find((zone) => countriesByZone.has(zone));
}

function findTimezone(site: Site, townIndex: SpatialIndex<Town>): string {
  const zone =
    findCivilZone(site.town ?? site) ??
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
  // Antarctic bases keep the time zones of their operators.
  const country =
    site.lat < ANTARCTIC_LATITUDE ? "AQ" : (town?.country ?? countriesByZone.get(timezone)!);
  // The nearest town to a gauge on a river or sound is often in the next state.
  const gaugeState = country === "US" && !site.town ? site.ownGauge?.record.region_code : undefined;
  const regionCode = gaugeState?.replace("-", ".") ?? town?.regionCode ?? "";
  return {
    country,
    region: getRegionName(regionCode, country),
    stateCode: /^US\.(\w+)/.exec(regionCode)?.[1] ?? null,
    county: town ? getAreaName(town.countyCode) : null,
    timezone,
  };
}
