import { proxy, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";
import { services, type Unsubscribe } from "@/services";

const networkState = proxy({ online: true });

export function useOnline(): boolean {
  return useSnapshot(networkState).online;
}

export function isOnline(): boolean {
  return networkState.online;
}

export function onReconnect(listener: () => void): Unsubscribe {
  return subscribeKey(networkState, "online", (online) => online && listener(), true);
}

export function watchConnectivity(): Unsubscribe {
  return services().onConnectivity((online) => {
    networkState.online = online;
  });
}
