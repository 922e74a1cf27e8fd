import type { ReactElement } from "react";
import { addFavourite, removeFavourite, useIsFavourite } from "@/stations/hooks/useFavourites";
import { IconButton } from "@/ui/IconButton";
import { showToast } from "@/ui/useToast";

export function StarButton({ stationId }: { stationId: string }): ReactElement {
  const add = (): void => {
    if (addFavourite(stationId) === "full") showToast("Favourites full");
  };
  const remove = (): void =>
    showToast("Removed from favourites", { label: "Undo", run: removeFavourite(stationId) });

  return useIsFavourite(stationId) ? (
    <IconButton icon="star" tone="fish" label="Remove from favourites" onPress={remove} />
  ) : (
    <IconButton icon="star-outline" label="Add to favourites" onPress={add} />
  );
}
