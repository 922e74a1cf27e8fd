import { useMemo } from "react";
import { proxy, useSnapshot } from "valtio";
import { services } from "@/services";
import { useFormat } from "@/settings/hooks/useFormat";
import type { SurfHour } from "@/surf/surfHour";
import type { SurfDay } from "@/surf/surfWeek";
import { hourLabel, rowAt } from "@/ui/hourly/lines";

/** The hour picked on one date's chart. Only its readers draw again during a drag. */
export interface HourChoice {
  date: string;
  time: number | null;
}

interface ShownHour {
  hour: SurfHour;
  isChosen: boolean;
  /** "now", "at midday" or "at 14:00". */
  when: string;
}

/** Each change of date starts again from now, or midday. */
export function useHourChoice(date: string): HourChoice {
  return useMemo(() => proxy<HourChoice>({ date, time: null }), [date]);
}

export function chooseHour(choice: HourChoice, time: number | null): void {
  if (choice.time === time) return;
  choice.time = time;
  services().hapticTick();
}

export function useShownHour(view: {
  choice: HourChoice;
  day: SurfDay;
  isToday: boolean;
  focusTime: number;
}): ShownHour {
  const { choice, day, isToday, focusTime } = view;
  const { clock24 } = useFormat();
  const { time } = useSnapshot(choice);
  const hour = rowAt(day.hours, time ?? focusTime);
  if (time === null) return { hour, isChosen: false, when: isToday ? "now" : "at midday" };
  return { hour, isChosen: true, when: `at ${hourLabel(time, day.zone, clock24)}` };
}
