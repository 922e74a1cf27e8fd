import AsyncStorage from "@react-native-async-storage/async-storage";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import * as Location from "expo-location";
import { AppState, Platform, useWindowDimensions } from "react-native";
import { createHttpApi } from "@/device/httpApi";
import type { LocaleHints, LocationService, Services, Unsubscribe } from "@/services";

const location: LocationService = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

function onConnectivity(listener: (online: boolean) => void): Unsubscribe {
  // Left on, the reachability check pings a third party's address.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}

function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && listener(),
  );
  return () => subscription.remove();
}

function locale(): LocaleHints {
  const [{ regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { region: regionCode, measurementSystem, temperatureUnit, uses24hourClock };
}

function playHapticTick(): void {
  // On Android, selectionAsync uses the Vibrator API, which expo-haptics advises against.
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** All the real services but the map, which cannot be imported in a browser. */
export function createDeviceServices(apiUrl: string): Omit<Services, "MapSurface"> {
  return {
    ...createHttpApi(apiUrl),
    location,
    openSystemSettings: openSettings,
    onConnectivity,
    onForeground,
    storage: AsyncStorage,
    clock: { now: () => Date.now(), offsetMinutes: (time) => -new Date(time).getTimezoneOffset() },
    newId: randomUUID,
    locale,
    hapticTick: playHapticTick,
    useTextScale,
  };
}
