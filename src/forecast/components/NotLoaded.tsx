import type { ReactElement } from "react";
import { useOnline } from "@/connectivity";
import { NO_DATA_MESSAGE, type Loaded } from "@/forecast/loaded";
import { Button } from "@/ui/Button";
import { Outline } from "@/ui/Outline";
import { StateCard } from "@/ui/StateCard";

interface Props {
  loaded: Loaded<unknown>;
  /** Follows "Could not load": "the tides". */
  subject: string;
  /** The heights of the cards to come. */
  outline: readonly number[];
}

/** What stands in for data that is still loading, needs a connection or failed. */
export function NotLoaded({ loaded, subject, outline }: Props): ReactElement | null {
  const online = useOnline();
  if (loaded.data !== null) return null;

  if (!online && loaded.state !== "loading") {
    return (
      <StateCard icon="cloud-off-outline" tone="quiet" title="Offline" text={NO_DATA_MESSAGE} />
    );
  }
  if (loaded.error === null || loaded.fetching) return <Outline cardHeights={outline} />;
  return (
    <StateCard
      icon="alert-circle-outline"
      tone="warning"
      title={`Could not load ${subject}`}
      text={loaded.error}
    >
      <Button kind="filled" icon="refresh" label="Retry" onPress={() => loaded.refresh()} />
    </StateCard>
  );
}
