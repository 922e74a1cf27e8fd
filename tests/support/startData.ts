import { cleanupAsync } from "@testing-library/react-native";
import { startClock } from "@/clock";
import { watchConnectivity } from "@/connectivity";
import { openCache } from "@/forecast/cache/entries";
import { installServices, type Unsubscribe } from "@/services";
import { loadSettings } from "@/settings/hooks/useSettings";
import { loadFavourites } from "@/stations/hooks/useFavourites";
import { startOutbox } from "@/suggestions/outbox";
import { createFakeServices, type FakeOptions } from "./fakeServices";

const stops: Unsubscribe[] = [];
const stopData = () => stops.splice(0).forEach((stop) => stop());

afterEach(stopData);

/** Starts the stores and the cache on new fake services. A second call is a restart of the app. */
export async function startData(options?: FakeOptions) {
  await cleanupAsync();
  stopData();
  const fake = createFakeServices(options);
  installServices(fake);
  openCache();
  stops.push(startClock(), watchConnectivity(), startOutbox());
  await Promise.all([loadSettings(), loadFavourites()]);
  return fake;
}
