import { distanceKm, type Position } from "@/geometry";
import { toComparisonKey } from "./names";
import { createSpatialIndex } from "./spatialIndex";

export interface NamedPosition extends Position {
  name: string;
}

const SAME_POSITION_RADIUS_KM = 1;
export const SAME_NAME_RADIUS_KM = 10;

export function hasSamePosition(a: Position, b: Position): boolean {
  return distanceKm(a, b) <= SAME_POSITION_RADIUS_KM;
}

/**
 * Groups nearby items that have the same name or satisfy `isSameLocation`. Each group starts with
 * its earliest item.
 */
export function groupDuplicates<Item extends NamedPosition>(
  items: readonly Item[],
  isSameLocation: (item: Item, earlier: Item) => boolean,
): Item[][] {
  function isDuplicate(item: Item, earlier: Item): boolean {
    return (
      toComparisonKey(item.name) === toComparisonKey(earlier.name) || isSameLocation(item, earlier)
    );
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
