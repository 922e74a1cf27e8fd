import { proxy, useSnapshot } from "valtio";
import { services, type Unsubscribe } from "@/services";
import { MINUTE } from "@/time";

const clockState = proxy({ minute: 0 });

/** The present minute. Every screen shares this one tick. */
export function useNow(): number {
  return useSnapshot(clockState).minute;
}

export function startClock(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    const now = services().clock.now();
    clockState.minute = now - (now % MINUTE);
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (now % MINUTE));
  };
  tick();
  // Timers stop while the app is in the background.
  const stopListening = services().onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
