import { useMemo } from "react";
import { useNow } from "@/clock";
import { daysBetween } from "@/dates";
import type { Forecast } from "@/forecast/hours";
import type { Tides } from "@/forecast/tideMonths";
import type { Sources } from "@/forecastSchema";
import { findCleanestWindow, type Outlook } from "@/surf/cleanWindow";
import { useHourSelection, type HourSelection } from "@/surf/hooks/useHourSelection";
import { surfWeek, type SurfDay } from "@/surf/surfWeek";
import type { OpenStation } from "@/stations/hooks/useOpenStation";
import { isAlmostTideless } from "@/tides/coefficient";

/** What the sections draw. They take it as a prop, so that those out of sight can draw late. */
export interface SurfView extends OpenStation {
  day: SurfDay;
  week: SurfDay[];
  outlook: Outlook;
  /** One for each day of the week. */
  outlooks: Outlook[];
  /** Null without a gauge, and where there is almost no tide. */
  tides: Tides | null;
  sources: Sources;
  now: number;
  selection: HourSelection;
}

export function useSurfView(
  open: OpenStation,
  forecast: Forecast | null,
  tides: Tides | null,
): SurfView | null {
  const { station, today } = open;
  const now = useNow();
  const selection = useHourSelection(open.day.date);
  const week = useMemo(
    () => (forecast ? surfWeek(forecast, station, today) : []),
    [forecast, station, today],
  );
  const outlooks = useMemo(
    () => week.map((day) => findCleanestWindow(day.hours, day.sun.daylight, now)),
    [week, now],
  );

  return useMemo(() => {
    if (!forecast) return null;
    const dayIndex = daysBetween(today, open.day.date);
    const day = week[dayIndex];
    const hasTide =
      tides && tides.lastDate >= day.date && !isAlmostTideless(tides.meanSpringRange_m);
    const { sources } = forecast;
    return {
      ...open,
      day,
      week,
      outlook: outlooks[dayIndex],
      outlooks,
      tides: hasTide ? tides : null,
      sources,
      now,
      selection,
    };
  }, [open, today, forecast, week, outlooks, tides, now, selection]);
}
