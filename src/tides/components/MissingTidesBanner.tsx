import type { ReactElement } from "react";
import { useOnline } from "@/connectivity";
import { RetryBanner } from "@/forecast/components/RetryBanner";
import type { Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import { Banner } from "@/ui/Banner";

/** Explains missing tides on a tab that is usable without them. */
export function MissingTidesBanner({ tides }: { tides: Loaded<Tides> }): ReactElement | null {
  const isOnline = useOnline();
  if (tides.data !== null) return null;
  if (tides.state === "error") {
    return <RetryBanner loaded={tides} text="Could not load the tides" />;
  }
  if (isOnline || tides.state !== "stale") return null;
  return <Banner icon="cloud-off-outline" tone="quiet" text="Connect to see the tides" />;
}
