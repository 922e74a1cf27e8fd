import { useMemo } from "react";
import { proxy, useSnapshot } from "valtio";
import { services } from "@/services";
import { useFormat } from "@/settings/hooks/useFormat";
import type { SurfHour } from "@/surf/surfHour";
import type { SurfDay } from "@/surf/surfWeek";
import { hourLabel, rowAt } from "@/ui/hourly/lines";

const DEBOUNCE_MS = 150;

/** The hour selected on one date's chart. It is a proxy, so a drag re-renders only its readers. */
export interface HourSelection {
  date: string;
  time: number | null;
  /** Follows `time` when the drag pauses, for sections that are too costly to render per frame. */
  debouncedTime: number | null;
  readonly isActive: boolean;
}

interface DisplayedHour {
  hour: SurfHour;
  isSelected: boolean;
  /** "now", "at midday" or "at 14:00". */
  timeLabel: string;
}

/** A change of `date` clears the selection. */
export function useHourSelection(date: string): HourSelection {
  return useMemo(
    () =>
      proxy<HourSelection>({
        date,
        time: null,
        debouncedTime: null,
        get isActive() {
          return this.time !== null;
        },
      }),
    [date],
  );
}

/** A null `time` clears the selection. */
export function selectHour(selection: HourSelection, time: number | null): void {
  if (selection.time === time) return;
  selection.time = time;
  services().hapticTick();
  setTimeout(() => {
    if (selection.time === time) selection.debouncedTime = time;
  }, DEBOUNCE_MS);
}

export function useHasSelection(selection: HourSelection): boolean {
  return useSnapshot(selection).isActive;
}

/** The selected hour or, without a selection, the hour that contains `focusTime`. */
export function useDisplayedHour(
  view: { selection: HourSelection; day: SurfDay; isToday: boolean; focusTime: number },
  field: "time" | "debouncedTime" = "time",
): DisplayedHour {
  const { selection, day, isToday, focusTime } = view;
  const { clock24 } = useFormat();
  const time = useSnapshot(selection)[field];
  const hour = rowAt(day.hours, time ?? focusTime);
  if (time === null) return { hour, isSelected: false, timeLabel: isToday ? "now" : "at midday" };
  return { hour, isSelected: true, timeLabel: `at ${hourLabel(time, day.zone, clock24)}` };
}
