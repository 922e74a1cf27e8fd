import { useCallback, useMemo } from "react";
import type { Parts } from "@/forecast/cache/parts";
import { useFeed } from "@/forecast/hooks/useFeed";
import type { Loaded } from "@/forecast/loaded";
import { monthsCovering, tidesIn, type Tides } from "@/forecast/tideMonths";
import { tidesFeed } from "@/forecast/tidesFeed";
import type { Station } from "@/station";

/**
 * Tides do not age: they are "stale" only while the cache lacks some of the range. A station with
 * no gauge has nothing to fetch, so its data is null and "fresh".
 */
export function useTides(station: Station, firstDate: string, lastDate: string): Loaded<Tides> {
  const { id, timezone } = station;
  const hasGauge = station.gauge !== null;
  const feed = useMemo(
    () => tidesFeed(id, hasGauge ? monthsCovering(firstDate, lastDate) : []),
    [id, hasGauge, firstDate, lastDate],
  );
  const dataIn = useCallback(
    (parts: Parts) => tidesIn(parts, firstDate, lastDate, timezone),
    [firstDate, lastDate, timezone],
  );
  return useFeed(feed, dataIn);
}
