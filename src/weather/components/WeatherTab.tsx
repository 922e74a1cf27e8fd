import type { ReactElement } from "react";
import { useSharedValue } from "react-native-reanimated";
import { ForecastTab } from "@/forecast/components/ForecastTab";
import { hourAt, hoursIn, type Forecast, type Hour } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import { useTimeline } from "@/sky/hooks/useTimeline";
import { timeAt } from "@/time";
import { Card } from "@/ui/Card";
import { LineGraph } from "@/ui/charts/LineGraph";
import { Headline } from "@/ui/Headline";
import { hasAnyValue } from "@/ui/hourly/columns";
import { buildWideTableSection } from "@/ui/hourly/tableSections";
import type { Section } from "@/ui/sections/sectionIndex";
import { AIR_QUALITY_COLUMN, buildWeatherColumns } from "@/weather/weatherColumns";

const LABELLED_HOURS = [0, 6, 12, 18];
const MIN_AXIS_RANGE_C = 6;

export function WeatherTab(): ReactElement {
  const timeline = useTimeline();
  const format = useFormat();
  const scrollX = useSharedValue(0);
  const { day, night, now, focusTime, focusLabel } = timeline;
  const columns = [...buildWeatherColumns(format), AIR_QUALITY_COLUMN];
  const timeLabels = LABELLED_HOURS.map((hour) => ({
    time: timeAt(day.date, hour, day.zone),
    text: format.hour(hour),
  }));
  const timeAxis = { timeLabels, night, now };

  function buildSections(forecast: Forecast): Section[] {
    const rows = hoursIn(forecast, day);
    if (!hasAnyValue<Hour>(columns, rows)) return [];
    const hour = hourAt(forecast, focusTime);

    const temperatureCard = (
      <Card>
        <Headline
          label={`Temperature ${focusLabel}`}
          value={format.temperature.text(hour.temp_c)}
          detail={`Feels like ${format.temperature.text(hour.feels_c)}`}
        />
        <LineGraph
          {...timeAxis}
          name="Temperature graph"
          points={rows.map(({ time, temp_c }) => ({ time, value: temp_c }))}
          unit={format.temperature}
          minRange={MIN_AXIS_RANGE_C}
          tone="fish"
        />
      </Card>
    );
    const humidityCard = (
      <Card>
        <Headline
          label={`Humidity ${focusLabel}`}
          value={format.percent.text(hour.humidity_pct)}
          detail={`Dew point ${format.temperature.text(hour.dew_c)}`}
        />
        <LineGraph
          {...timeAxis}
          name="Humidity graph"
          points={rows.map(({ time, humidity_pct }) => ({ time, value: humidity_pct }))}
          unit={format.percent}
          domain={[0, 100]}
          tone="swell"
        />
      </Card>
    );
    return [
      { title: "Temperature", content: temperatureCard },
      { title: "Humidity", content: humidityCard },
      buildWideTableSection<Hour>({ ...timeline, columns, rows }, scrollX),
    ];
  }

  return <ForecastTab subject="the weather" secondarySource="air" buildSections={buildSections} />;
}
