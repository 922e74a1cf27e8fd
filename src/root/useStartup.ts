import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { startClock } from "@/clock";
import { watchConnectivity } from "@/connectivity";
import { openCache } from "@/forecast/cache/entries";
import { keepFavouritesFresh } from "@/forecast/keepFavouritesFresh";
import { loadSettings } from "@/settings/hooks/useSettings";
import { loadFavourites } from "@/stations/hooks/useFavourites";
import { startOutbox } from "@/suggestions/outbox";
import { ICON_FONT } from "@/ui/Icon";

/** Loads fonts and stored records and starts the listeners. True once screens can be drawn. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...ICON_FONT,
  });
  const [storesLoaded, setStoresLoaded] = useState(false);
  const ready = storesLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => startClock(), []);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => startOutbox(), []);
  useEffect(() => {
    openCache();
    void Promise.all([loadSettings(), loadFavourites()]).then(() => setStoresLoaded(true));
  }, []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    return keepFavouritesFresh();
  }, [ready]);

  return ready;
}
