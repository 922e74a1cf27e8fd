import { useSettings } from "@/settings/hooks/useSettings";
import { useSunDay } from "@/sky/hooks/useSunDay";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import type { CalendarDay, Span } from "@/time";

/** The time axis of the selected day, shared by its graphs and its hourly table. */
export interface Timeline {
  day: CalendarDay;
  night: readonly Span[];
  /** Null on any other day than today. */
  now: number | null;
  /** The time that headline values are for. */
  focusTime: number;
  /** Names `focusTime` after a noun, as in "Wind now". */
  focusLabel: "now" | "at midday";
  clock24: boolean;
}

export function useTimeline(): Timeline {
  const { station, day, isToday, focusTime } = useOpenStation();
  const { clock24 } = useSettings();
  const { night } = useSunDay(station, day);
  return {
    day,
    night,
    now: isToday ? focusTime : null,
    focusTime,
    focusLabel: isToday ? "now" : "at midday",
    clock24,
  };
}
