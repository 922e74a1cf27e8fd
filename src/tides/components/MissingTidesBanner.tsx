import type { ReactElement } from "react";
import { useOnline } from "@/connectivity";
import type { Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";

/** Explains missing tides on a tab that is usable without them. */
export function MissingTidesBanner({ tides }: { tides: Loaded<Tides> }): ReactElement | null {
  const isOnline = useOnline();
  if (tides.data !== null) return null;
  if (tides.state === "error") {
    return (
      <Banner icon="alert-circle-outline" tone="warning" text="Could not load the tides">
        <Button
          kind="plain"
          label="Retry"
          disabled={tides.fetching}
          onPress={() => tides.refresh()}
        />
      </Banner>
    );
  }
  if (isOnline || tides.state !== "stale") return null;
  return <Banner icon="cloud-off-outline" tone="quiet" text="Connect to see the tides" />;
}
