import type { ReactElement } from "react";
import { lastForecastHour, momentText, runAt } from "@/forecast/sources";
import type { Source } from "@/forecastSchema";
import { useFormat } from "@/settings/hooks/useFormat";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { HOUR } from "@/time";
import { Footnote } from "@/ui/Footnote";

interface Props {
  /** What the screen takes from the source: "Waves". */
  subject: string;
  source: Source;
}

/** Small print: the model, its run, how far away its point is, and its end if the day reaches that. */
export function SourceNote({ subject, source }: Props): ReactElement | null {
  const format = useFormat();
  const { day, today, focusTime } = useOpenStation();
  const run = runAt(source, focusTime);
  const end = lastForecastHour(source);
  if (source.status !== "ok" || run === null || end === null) return null;

  const moment = (time: number): string => momentText(time, day.zone, today, format);
  return (
    <Footnote>
      {subject}: {source.model}, run {moment(run)}
      {source.distance_km !== null &&
        `, for a point ${format.distance.text(source.distance_km)} away`}
      .{end + HOUR < day.end && ` Its last hour is ${moment(end)}.`}
    </Footnote>
  );
}
