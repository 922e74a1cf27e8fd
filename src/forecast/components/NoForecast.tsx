import type { ReactElement } from "react";
import { relativeDay } from "@/dateText";
import { lastForecastHour, momentText } from "@/forecast/sources";
import type { Source, Sources } from "@/forecastSchema";
import { useFormat } from "@/settings/hooks/useFormat";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { dateAt } from "@/time";
import { Button } from "@/ui/Button";
import { StateCard } from "@/ui/StateCard";

const SUBJECTS = { weather: "weather", waves: "wave", air: "air quality" };

interface Props {
  kind: keyof Sources;
  source: Source;
}

/** Why a day has no values from a source. Asking again would not help, so there is no Retry. */
export function NoForecast({ kind, source }: Props): ReactElement {
  const format = useFormat();
  const { day, today, chooseDate } = useOpenStation();
  const subject = SUBJECTS[kind];
  const end = lastForecastHour(source);

  if (source.status === "not imported" || (source.status === "ok" && end === null)) {
    const model = source.status === "ok" ? `recent ${subject} model` : `${subject} model`;
    return (
      <StateCard
        icon="database-clock-outline"
        title={`No ${subject} forecast yet`}
        text={`No ${model} has been imported on the server. Tides, Fish and Sun & Moon work without one.`}
      />
    );
  }

  if (end !== null && end < day.start) {
    const lastDate = dateAt(end, day.zone);
    const isOver = lastDate < today;
    return (
      <StateCard
        icon="calendar-end-outline"
        title="Past the end of the forecast"
        text={`The ${subject} forecast ${isOver ? "ended" : "ends"} ${momentText(end, day.zone, today, format)}. Later days fill in with the next model run.`}
      >
        {!isOver && (
          <Button
            label={`Show ${relativeDay(lastDate, today)}`}
            onPress={() => chooseDate(lastDate)}
          />
        )}
      </StateCard>
    );
  }

  const reasons = {
    "no sea node":
      "The model has no open sea near this station, as on an inland lake or in sheltered water. Try a station on the open coast.",
    "outside the grid": `This station lies outside the area that the server's ${subject} model covers.`,
    ok: `The ${subject} model gives no values for this station on this day.`,
  };
  return (
    <StateCard
      icon="map-marker-off-outline"
      title={`No ${subject} data here`}
      text={reasons[source.status]}
    />
  );
}
