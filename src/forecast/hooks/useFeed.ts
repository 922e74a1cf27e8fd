import { useCallback, useEffect, useMemo } from "react";
import { useSnapshot } from "valtio";
import { useNow } from "@/clock";
import { onReconnect, useOnline } from "@/connectivity";
import type { Parts } from "@/forecast/cache/parts";
import { catchUp, load, reload, type Feed } from "@/forecast/feed";
import type { Loaded } from "@/forecast/loaded";
import { services } from "@/services";

function useUpdates(feed: Feed, dueNames: string): void {
  // It runs when parts fall due, not while they stay due, so a failure starts no loop.
  useEffect(() => {
    void load(feed);
  }, [feed, dueNames]);

  useEffect(() => onReconnect(() => void catchUp(feed)), [feed]);
  useEffect(() => services().onForeground(() => void catchUp(feed)), [feed]);
}

/** Shows what the cache holds of a feed, and keeps it up to date while the caller is mounted. */
export function useFeed<T extends object>(
  feed: Feed,
  dataIn: (parts: Parts) => T | null,
): Loaded<T> {
  const { parts, opened, requests, failures } = useSnapshot(feed.entry.state);
  const online = useOnline();
  const dueNames = feed.due(parts, useNow()).join();
  useUpdates(feed, dueNames);

  const data = useMemo(() => dataIn(parts), [dataIn, parts]);
  const refresh = useCallback(() => reload(feed), [feed]);
  const fetching = feed.names.some((name) => requests[name]);
  const failure = feed.names.map((name) => failures[name]).find(Boolean);
  const error = online && failure ? failure.message : null;
  const receivedAt = (data && parts[feed.names[0]]?.receivedAt) ?? null;

  let state: Loaded<T>["state"] = dueNames ? "stale" : "fresh";
  const awaited = !opened || (online && (fetching || !failure));
  if (!data && dueNames && awaited) state = "loading";
  else if (error !== null) state = "error";

  return useMemo(
    () => ({ data, state, fetching, receivedAt, error, refresh }),
    [data, state, fetching, receivedAt, error, refresh],
  );
}
