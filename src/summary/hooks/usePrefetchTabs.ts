import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { stationPath } from "@/stations/stationPath";

const PREFETCHED_TABS = ["tides", "surf", "fish"];
/** Spaces the tabs out, since loading a tab's modules blocks the JavaScript thread. */
const PREFETCH_INTERVAL_MS = 300;

/** Renders the other tabs of the bar in the background, so that their first press only reveals them. */
export function usePrefetchTabs(stationId: string, isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const timers = PREFETCHED_TABS.map((tab, index) =>
        setTimeout(
          () => router.prefetch(stationPath(stationId, tab)),
          (index + 1) * PREFETCH_INTERVAL_MS,
        ),
      );
      return () => timers.forEach(clearTimeout);
    }, [stationId, isEnabled]),
  );
}
