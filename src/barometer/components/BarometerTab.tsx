import type { ReactElement } from "react";
import { FishingGauge } from "@/barometer/components/FishingGauge";
import { PressureCard } from "@/barometer/components/PressureCard";
import { getPressureHour } from "@/barometer/pressure";
import { buildPressureColumns } from "@/barometer/pressureColumns";
import { ForecastTab } from "@/forecast/components/ForecastTab";
import type { Forecast } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import { useTimeline } from "@/sky/hooks/useTimeline";
import { wholeHoursIn } from "@/time";
import { buildTableSection } from "@/ui/hourly/tableSections";
import type { Section } from "@/ui/sections/sectionIndex";

export function BarometerTab(): ReactElement {
  const timeline = useTimeline();
  const columns = buildPressureColumns(useFormat().pressure);

  function buildSections(forecast: Forecast): Section[] {
    const rows = wholeHoursIn(timeline.day).map((time) => getPressureHour(forecast, time));
    if (rows.every((row) => row.pressure_hpa === null)) return [];
    const hour = getPressureHour(forecast, timeline.focusTime);
    return [
      {
        title: "Pressure over 48 hours",
        content: <PressureCard forecast={forecast} hour={hour} timeline={timeline} />,
      },
      { title: "Fishing barometer", content: <FishingGauge trend={hour.trend} /> },
      buildTableSection({ ...timeline, columns, rows }),
    ];
  }

  return <ForecastTab subject="the pressure forecast" buildSections={buildSections} />;
}
