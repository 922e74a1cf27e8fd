// Favourites are stored by station id, so a released id must stay valid and keep its location.
import type { Station } from "@/station";
import { fold } from "@/stations/fold";
import { hasSamePosition, SAME_NAME_RADIUS_KM, type NamedPosition } from "./duplicates";
import { createSpatialIndex } from "./spatialIndex";

type ReleasedStation = NamedPosition & Pick<Station, "id">;
type IdSource = Pick<Station, "name" | "region" | "country"> & { releasedId?: string };

const hasSameName = (a: NamedPosition, b: NamedPosition): boolean => a.name === b.name;

/**
 * Sets `releasedId` on the site that corresponds to each released station, matched by name and then
 * by position. A released station with no match is appended as `createSite(station)`.
 */
export function attachReleasedIds<Site extends NamedPosition>(
  sites: readonly Site[],
  releasedStations: readonly ReleasedStation[],
  createSite: (station: NamedPosition) => Site,
): (Site & { releasedId?: string })[] {
  const siteIndex = createSpatialIndex(sites);
  const ids = new Map<Site, string>();
  const unmatched = new Set(releasedStations);
  for (const isMatch of [hasSameName, hasSamePosition]) {
    for (const station of unmatched) {
      const match = siteIndex
        .findNear(station, { radiusKm: SAME_NAME_RADIUS_KM })
        .find((site) => !ids.has(site) && isMatch(site, station));
      if (!match) continue;
      ids.set(match, station.id);
      unmatched.delete(station);
    }
  }
  return [
    ...sites.map((site) => ({ ...site, releasedId: ids.get(site) })),
    ...[...unmatched].map((station) => ({ ...createSite(station), releasedId: station.id })),
  ];
}

function toSlug(...parts: (string | null)[]): string {
  return fold(parts.join(" ")).replace(/[^a-z0-9]+/g, "-");
}

function generateId({ name, region, country }: IdSource, usedIds: ReadonlySet<string>): string {
  const shortId = toSlug(name, country);
  if (!usedIds.has(shortId)) return shortId;
  const regionalId = toSlug(name, region, country);
  let id = regionalId;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${regionalId}-${suffix}`;
  return id;
}

/** Of new rows with the same name and country, the first gets the shortest id. */
export function assignIds<Row extends IdSource>(rows: readonly Row[]): (Row & { id: string })[] {
  const usedIds = new Set(rows.flatMap(({ releasedId }) => releasedId ?? []));
  return rows.map((row) => {
    const id = row.releasedId ?? generateId(row, usedIds);
    usedIds.add(id);
    return { ...row, id };
  });
}
