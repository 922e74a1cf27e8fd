import { useState, type ReactElement } from "react";
import { ForecastTab } from "@/forecast/components/ForecastTab";
import { hourAt, seaHourAt, type Forecast, type SeaHour } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import { useTimeline } from "@/sky/hooks/useTimeline";
import { wholeHoursIn } from "@/time";
import { Card } from "@/ui/Card";
import { buildTableSection } from "@/ui/hourly/tableSections";
import type { Section } from "@/ui/sections/sectionIndex";
import { Segmented } from "@/ui/Segmented";
import { WindHeadline } from "@/wind/components/WindHeadline";
import type { Surface } from "@/wind/conditions";
import { buildConditionColumn, buildWindColumns } from "@/wind/windColumns";

const SURFACE_OPTIONS = [
  { value: "land", label: "Land" },
  { value: "sea", label: "Sea" },
] as const;

export function WindTab(): ReactElement {
  const [surface, setSurface] = useState<Surface>("land");
  const timeline = useTimeline();
  const columns = [...buildWindColumns(useFormat().speed), buildConditionColumn(surface)];

  function buildSections(forecast: Forecast): Section[] {
    const getHour = (time: number): SeaHour =>
      surface === "sea" ? seaHourAt(forecast, time) : hourAt(forecast, time);
    const rows = wholeHoursIn(timeline.day).map(getHour);
    if (rows.every((row) => row.wind_kph === null)) return [];
    const headline = (
      <WindHeadline
        hour={getHour(timeline.focusTime)}
        surface={surface}
        focusLabel={timeline.focusLabel}
      />
    );
    return [
      { title: "Speed and force", content: <Card>{headline}</Card> },
      buildTableSection({ ...timeline, columns, rows }),
    ];
  }

  return (
    <ForecastTab
      subject="the wind forecast"
      isOffshore={surface === "sea"}
      controls={
        <Segmented
          label="Wind over"
          options={SURFACE_OPTIONS}
          value={surface}
          onChange={setSurface}
        />
      }
      buildSections={buildSections}
    />
  );
}
