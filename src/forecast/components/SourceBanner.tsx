import type { ReactElement } from "react";
import { useNow } from "@/clock";
import { oldRunAge, runAt } from "@/forecast/sources";
import type { Source } from "@/forecastSchema";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Banner } from "@/ui/Banner";

/** Warns, at the top of a screen, when a source that it shows is sample data or an old run. */
export function SourceBanner({ sources }: { sources: readonly Source[] }): ReactElement {
  const now = useNow();
  const { focusTime } = useOpenStation();
  const oldestRun = Math.min(...sources.map((source) => runAt(source, focusTime) ?? now));
  const age = oldRunAge(oldestRun, now);
  return (
    <>
      {sources.some((source) => source.sample && source.status === "ok") && (
        <Banner icon="flask-outline" tone="caution" text="Sample data, not a real forecast" />
      )}
      {age !== null && (
        <Banner icon="clock-alert-outline" tone="warning" text={`This forecast is ${age} old`} />
      )}
    </>
  );
}
