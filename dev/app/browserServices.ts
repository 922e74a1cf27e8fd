import { subscribeKey } from "valtio/utils";
import { createDeviceServices } from "@/device/deviceServices";
import type { Services, Unsubscribe } from "@/services";
import { showToast } from "@/ui/useToast";
import { switchedTime, type Switches } from "../switches";
import { BrowserMap } from "./map/BrowserMap";

const DEFAULT_FONT_SIZE = 16;

const together =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach((stop) => stop());

/** The real services, with stand-ins for what a browser lacks and what the switches control. */
export function createBrowserServices(apiUrl: string, switches: Switches): Services {
  const device = createDeviceServices(apiUrl);
  // The browser's own font size setting stands in for the phone's text size.
  const textScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

  return {
    ...device,
    MapSurface: BrowserMap,
    clock: { ...device.clock, now: () => switchedTime(switches) },
    // Moving the clock is like coming back to the app at another time.
    onForeground: (listener) =>
      together(
        device.onForeground(listener),
        subscribeKey(switches, "clock", () => listener()),
      ),
    onConnectivity(listener) {
      let connected = true;
      const report = (): void => listener(connected && !switches.offline);
      const stopWatching = device.onConnectivity((online) => {
        connected = online;
        report();
      });
      return together(stopWatching, subscribeKey(switches, "offline", report));
    },
    openSystemSettings: async () => showToast("A phone would open its system settings now."),
    hapticTick: () => {},
    useTextScale: () => textScale,
  };
}
