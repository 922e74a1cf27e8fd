import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentType, ReactElement } from "react";
import { installServices, type Services } from "@/services";

/** The whole app, over the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  installServices(services);
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context("../app");
  return function App(): ReactElement {
    return <ExpoRoot context={routes} />;
  };
}
