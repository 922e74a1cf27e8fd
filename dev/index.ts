import { registerRootComponent } from "expo";
import { createApp } from "@/root/createApp";
import { createBrowserServices } from "./app/browserServices";
import { emulateNativeGestures } from "./app/emulateNativeGestures";
import { followSwitches } from "./app/liveSwitches";

// Tests serve the built page and the API from one address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;

emulateNativeGestures();

void followSwitches(apiUrl).then((switches) => {
  registerRootComponent(createApp(createBrowserServices(apiUrl, switches)));
});
