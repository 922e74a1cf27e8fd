import { useMemo } from "react";
import { z } from "zod";
import { services, type Unsubscribe } from "@/services";
import { defineRecord } from "@/storage";
import { toIso } from "@/time";

export const MAX_FAVOURITES = 50;

const favouriteSchema = z.object({
  stationId: z.string(),
  order: z.int(),
  addedAt: z.iso.datetime(),
});

type Favourite = z.infer<typeof favouriteSchema>;

const favouritesRecord = defineRecord<Favourite[]>({
  key: "favourites",
  version: 1,
  schema: z.array(favouriteSchema),
  initial: () => [],
});

const starListeners = new Set<(id: string) => void>();

const idsOf = (list: Favourite[]): string[] => list.map(({ stationId }) => stationId);
const find = (list: Favourite[], id: string): Favourite | undefined =>
  list.find(({ stationId }) => stationId === id);
const without = (list: Favourite[], id: string): Favourite[] =>
  list.filter(({ stationId }) => stationId !== id);

function inserted(list: Favourite[], favourite: Favourite, index: number): Favourite[] {
  if (find(list, favourite.stationId) || list.length >= MAX_FAVOURITES) return list;
  return [...list.slice(0, index), favourite, ...list.slice(index)];
}

function rearrange(edit: (list: Favourite[]) => Favourite[]): void {
  void favouritesRecord.change((list) =>
    edit(list).map((favourite, order) => ({ ...favourite, order })),
  );
}

export function loadFavourites(): Promise<void> {
  return favouritesRecord.load();
}

export function useFavouriteIds(): readonly string[] {
  const list = favouritesRecord.useValue();
  return useMemo(() => idsOf(list), [list]);
}

export function useIsFavourite(id: string): boolean {
  return useFavouriteIds().includes(id);
}

export function addFavourite(id: string): "added" | "full" {
  const current = favouritesRecord.value();
  if (find(current, id)) return "added";
  if (current.length >= MAX_FAVOURITES) return "full";
  const favourite = {
    stationId: id,
    order: current.length,
    addedAt: toIso(services().clock.now()),
  };
  rearrange((list) => inserted(list, favourite, list.length));
  starListeners.forEach((listener) => listener(id));
  return "added";
}

/** Returns a function that puts the station back where it was. */
export function removeFavourite(id: string): () => void {
  const removed = find(favouritesRecord.value(), id);
  rearrange((list) => without(list, id));
  return () => {
    if (removed) rearrange((list) => inserted(list, removed, removed.order));
  };
}

export function moveFavourite(id: string, toIndex: number): void {
  rearrange((list) => {
    const moved = find(list, id);
    return moved ? inserted(without(list, id), moved, Math.max(0, toIndex)) : list;
  });
}

/** Null until the stored list has been read, since until then any station may be on it. */
export function knownFavouriteIds(): readonly string[] | null {
  return favouritesRecord.isRead() ? idsOf(favouritesRecord.value()) : null;
}

export function onFavouritesKnown(listener: () => void): Unsubscribe {
  return favouritesRecord.onRead(listener);
}

export function onStarred(listener: (id: string) => void): Unsubscribe {
  starListeners.add(listener);
  return () => starListeners.delete(listener);
}
