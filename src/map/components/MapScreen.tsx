import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { useOnline } from "@/connectivity";
import { StationMap } from "@/map/components/StationMap";
import { getInitialRegion } from "@/map/initialRegion";
import type { Size } from "@/map/viewport";
import { services } from "@/services";
import { useSettings } from "@/settings/hooks/useSettings";
import { useFavouriteIds } from "@/stations/hooks/useFavourites";
import { Button } from "@/ui/Button";
import { Page } from "@/ui/Page";
import { StateCard } from "@/ui/StateCard";

function navigateToSearch(): void {
  router.navigate({ pathname: "/", params: { focusKey: services().newId() } });
}

export function MapScreen(): ReactElement {
  const isOnline = useOnline();
  const { lastStationId } = useSettings();
  const favouriteIds = useFavouriteIds();
  // Stored above StationMap, which unmounts while offline.
  const [region, setRegion] = useState(() =>
    getInitialRegion(lastStationId ?? favouriteIds.at(0), services().locale().region),
  );

  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // An inactive tab is laid out with zero size.
    if (width > 0) setSize({ width, height });
  }

  return (
    <Page root bare={isOnline} title="Map">
      {isOnline ? (
        <View testID="map-container" style={{ flex: 1 }} onLayout={handleLayout}>
          {size && <StationMap viewport={{ ...size, region }} onRegionChange={setRegion} />}
        </View>
      ) : (
        <StateCard
          icon="cloud-off-outline"
          tone="quiet"
          title="Map needs a connection"
          text="The list of stations is on your phone, so you can still find one by name."
        >
          <Button kind="filled" icon="magnify" label="Search" onPress={navigateToSearch} />
        </StateCard>
      )}
    </Page>
  );
}
