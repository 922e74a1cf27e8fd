import type { BrowserContextOptions } from "playwright-core";

/** The storage items of a phone on which `stationIds` are starred, in that order. */
export function createFavouriteItems(stationIds: readonly string[]): Record<string, string> {
  const data = stationIds.map((stationId, order) => ({
    stationId,
    order,
    addedAt: "2027-01-01T00:00:00Z",
  }));
  return { favourites: JSON.stringify({ version: 1, data }) };
}

/** The same items as Playwright's `storageState`, for the app served at `origin`. */
export function createFavouritesStorageState(
  origin: string,
  stationIds: readonly string[],
): BrowserContextOptions["storageState"] {
  const localStorage = Object.entries(createFavouriteItems(stationIds)).map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
