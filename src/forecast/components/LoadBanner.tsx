import type { ReactElement } from "react";
import { useOnline } from "@/connectivity";
import { relativeDay } from "@/dateText";
import { RetryBanner } from "@/forecast/components/RetryBanner";
import type { Loaded } from "@/forecast/loaded";
import { useFormat } from "@/settings/hooks/useFormat";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { dateAt } from "@/time";
import { Banner } from "@/ui/Banner";

/** Says when the data on screen is a saved copy that could not be brought up to date. */
export function LoadBanner({ loaded }: { loaded: Loaded<unknown> }): ReactElement | null {
  const online = useOnline();
  const format = useFormat();
  const { today, day } = useOpenStation();
  if (loaded.data === null || loaded.receivedAt === null) return null;

  const date = dateAt(loaded.receivedAt, day.zone);
  const time = format.time(loaded.receivedAt, day.zone);
  const age = `data from ${date === today ? time : `${relativeDay(date, today)} ${time}`}`;

  if (!online) return <Banner icon="cloud-off-outline" tone="quiet" text={`Offline – ${age}`} />;
  if (loaded.state !== "error") return null;
  return <RetryBanner loaded={loaded} text={`Could not update – ${age}`} />;
}
