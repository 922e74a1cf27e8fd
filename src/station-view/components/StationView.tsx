import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { changeSettings } from "@/settings/hooks/useSettings";
import { findStation } from "@/stations/catalogue";
import { OpenStationProvider } from "@/stations/components/OpenStationProvider";
import { guardScreen } from "@/ui/CrashGuard";
import { DeadEnd } from "@/ui/DeadEnd";

export function StationView(): ReactElement {
  // A tab press drops the id from the tab's own params, so it is read here and handed down.
  const station = findStation(useLocalSearchParams<{ id: string }>().id);

  useEffect(() => {
    if (station) changeSettings({ lastStationId: station.id });
  }, [station]);

  if (!station) {
    return (
      <DeadEnd
        title="Station not found"
        text="This link names a station that Foreshore does not have."
      />
    );
  }
  return (
    <OpenStationProvider key={station.id} station={station}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
    </OpenStationProvider>
  );
}
