import { router } from "expo-router";
import { Keyboard } from "react-native";
import { stationPath } from "@/stations/stationPath";

export function navigateToStation(stationId: string): void {
  Keyboard.dismiss();
  // Unlike `push`, `navigate` opens one screen for a double tap.
  router.navigate(stationPath(stationId));
}
