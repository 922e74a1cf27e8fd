import type { ReactElement } from "react";
import { addDays } from "@/dates";
import { shortWeekday } from "@/dateText";
import { hourAt, hoursIn, type Forecast } from "@/forecast/hours";
import { useFormat } from "@/settings/hooks/useFormat";
import type { Timeline } from "@/sky/hooks/useTimeline";
import { sunDay } from "@/sky/sun";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { calendarDay, DAY, HOUR, timeAt } from "@/time";
import { LineGraph } from "@/ui/charts/LineGraph";

const MIN_AXIS_RANGE_HPA = 10;

interface Props {
  forecast: Forecast;
  timeline: Timeline;
}

/** Pressure from 24 hours before `focusTime` to 24 hours after it. */
export function PressureGraph({ forecast, timeline }: Props): ReactElement {
  const { day, focusTime, now } = timeline;
  const { station } = useOpenStation();
  const format = useFormat();

  const centreTime = hourAt(forecast, focusTime).time;
  const hours = hoursIn(forecast, { start: centreTime - DAY, end: centreTime + DAY + HOUR });
  const dates = [addDays(day.date, -1), day.date, addDays(day.date, 1)];
  const timeLabels = dates.flatMap((date) => [
    { time: timeAt(date, 0, day.zone), text: shortWeekday(date) },
    { time: timeAt(date, 12, day.zone), text: format.hour(12) },
  ]);

  return (
    <LineGraph
      name="48-hour pressure graph"
      points={hours.map(({ time, pressure_hpa }) => ({ time, value: pressure_hpa }))}
      unit={format.pressure}
      minRange={MIN_AXIS_RANGE_HPA}
      tone="action"
      timeLabels={timeLabels}
      night={dates.flatMap((date) => sunDay(station, calendarDay(date, day.zone)).night)}
      now={now}
    />
  );
}
