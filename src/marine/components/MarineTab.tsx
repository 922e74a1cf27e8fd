import type { ReactElement } from "react";
import { useSharedValue } from "react-native-reanimated";
import { ForecastTab } from "@/forecast/components/ForecastTab";
import type { Forecast } from "@/forecast/hours";
import { MarineCard } from "@/marine/components/MarineCard";
import { buildMarineColumns } from "@/marine/marineColumns";
import { getMarineHour } from "@/marine/marineHour";
import { useFormat } from "@/settings/hooks/useFormat";
import { useTimeline } from "@/sky/hooks/useTimeline";
import { wholeHoursIn } from "@/time";
import { hasAnyValue } from "@/ui/hourly/columns";
import { buildWideTableSection } from "@/ui/hourly/tableSections";
import type { Section } from "@/ui/sections/sectionIndex";

export function MarineTab(): ReactElement {
  const timeline = useTimeline();
  const scrollX = useSharedValue(0);
  const columns = buildMarineColumns(useFormat());

  function buildSections(forecast: Forecast): Section[] {
    const rows = wholeHoursIn(timeline.day).map((time) => getMarineHour(forecast, time));
    if (!hasAnyValue(columns, rows)) return [];
    const hour = getMarineHour(forecast, timeline.focusTime);
    return [
      { title: "Open water", content: <MarineCard hour={hour} focusLabel={timeline.focusLabel} /> },
      buildWideTableSection({ ...timeline, columns, rows }, scrollX),
    ];
  }

  return (
    <ForecastTab
      subject="the marine forecast"
      isOffshore
      secondarySource="waves"
      buildSections={buildSections}
    />
  );
}
