import { distanceKm, type Position } from "@/geometry";
import { toComparisonKey } from "./names";
import { createSpatialIndex } from "./spatialIndex";

export interface NamedPosition extends Position {
  name: string;
}

export const SAME_POSITION_RADIUS_KM = 1;
export const SAME_NAME_RADIUS_KM = 10;

/**
 * Groups items that have the same position, or the same name and nearby positions. Each group
 * starts with its earliest item. `canMerge` can keep differently named items apart.
 */
export function groupDuplicates<Item extends NamedPosition>(
  items: readonly Item[],
  canMerge: (a: Item, b: Item) => boolean,
): Item[][] {
  function isDuplicate(a: Item, b: Item): boolean {
    if (toComparisonKey(a.name) === toComparisonKey(b.name)) return true;
    return distanceKm(a, b) <= SAME_POSITION_RADIUS_KM && canMerge(a, b);
  }

  const index = createSpatialIndex(items);
  const groups = new Map<Item, Item[]>();
  for (const item of items) {
    const neighbours = index.findNear(item, { radiusKm: SAME_NAME_RADIUS_KM });
    const first = neighbours.find((other) => groups.has(other) && isDuplicate(item, other)) ?? item;
    groups.set(first, [...(groups.get(first) ?? []), item]);
  }
  return [...groups.values()];
}
