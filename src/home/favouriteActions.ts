import { AccessibilityInfo } from "react-native";
import { findStation } from "@/stations/catalogue";
import { moveFavourite, removeFavourite } from "@/stations/hooks/useFavourites";
import type { IconName } from "@/ui/Icon";
import { showToast } from "@/ui/useToast";

export interface FavouriteAction {
  label: string;
  icon: IconName;
  run(): void;
}

/** `stationId` can be missing from the catalogue when a newer release saved it. */
export function getFavouriteName(stationId: string): string {
  return findStation(stationId)?.name ?? "Unknown station";
}

export function removeFavouriteWithUndo(stationId: string): void {
  const restoreFavourite = removeFavourite(stationId);
  showToast(`${getFavouriteName(stationId)} removed`, { label: "Undo", run: restoreFavourite });
}

/** The equivalents of the drag and swipe gestures, for the card's menu and for screen readers. */
export function getFavouriteActions(
  stationId: string,
  favouriteIds: readonly string[],
): FavouriteAction[] {
  const index = favouriteIds.indexOf(stationId);
  const moveToIndex = (newIndex: number): void => {
    moveFavourite(stationId, newIndex);
    AccessibilityInfo.announceForAccessibility(
      `Moved to ${newIndex + 1} of ${favouriteIds.length}`,
    );
  };

  const actions: FavouriteAction[] = [];
  if (index > 0) {
    actions.push({ label: "Move up", icon: "arrow-up", run: () => moveToIndex(index - 1) });
  }
  if (index < favouriteIds.length - 1) {
    actions.push({ label: "Move down", icon: "arrow-down", run: () => moveToIndex(index + 1) });
  }
  actions.push({
    label: "Remove",
    icon: "trash-can-outline",
    run: () => removeFavouriteWithUndo(stationId),
  });
  return actions;
}
