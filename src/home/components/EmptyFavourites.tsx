import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui/Button";
import { StateCard } from "@/ui/StateCard";

export function EmptyFavourites({ onSearchPress }: { onSearchPress(): void }): ReactElement {
  return (
    <StateCard
      icon="star-outline"
      title="No saved stations"
      text="Find a place and tap its star. Its next tides will wait here, even with no signal."
    >
      <Button kind="filled" icon="magnify" label="Search" onPress={onSearchPress} />
      <Button icon="map-outline" label="Map" onPress={() => router.navigate("/map")} />
    </StateCard>
  );
}
