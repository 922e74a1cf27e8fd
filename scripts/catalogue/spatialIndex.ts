import { around } from "geokdbush";
import KDBush from "kdbush";
import type { Position } from "@/geometry";

interface Query<Item> {
  radiusKm?: number;
  limit?: number;
  filter?: (item: Item) => boolean;
}

export interface SpatialIndex<Item> {
  items: readonly Item[];
  /** Nearest first. */
  findNear(position: Position, query: Query<Item>): Item[];
}

export function createSpatialIndex<Item extends Position>(
  items: readonly Item[],
): SpatialIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();
  return {
    items,
    findNear({ lat, lon }, { radiusKm, limit, filter }) {
      const indexes = around(
        tree,
        lon,
        lat,
        limit,
        radiusKm,
        (index) => filter?.(items[index]) ?? true,
      );
      return indexes.map((index) => items[index]);
    },
  };
}
