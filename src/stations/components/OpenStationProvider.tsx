import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useNow } from "@/clock";
import { monthOf } from "@/dates";
import type { Station } from "@/station";
import { OpenStationContext, type OpenStation } from "@/stations/hooks/useOpenStation";
import { calendarDay, dateAt, timeAt } from "@/time";

const later = (a: string, b: string): string => (a > b ? a : b);

export function OpenStationProvider({
  station,
  children,
}: {
  station: Station;
  children: ReactNode;
}): ReactElement {
  const now = useNow();
  const zone = station.timezone;
  const today = dateAt(now, zone);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenMonth, chooseMonth] = useState<string | null>(null);

  // A choice that midnight has left behind gives way to the new day.
  const date = later(chosenDate ?? today, today);
  const month = chosenMonth && later(chosenMonth, monthOf(today));
  const day = useMemo(() => calendarDay(date, zone), [date, zone]);
  const focusTime = date === today ? now : timeAt(date, 12, zone);

  const chooseDate = useCallback(
    (nextDate: string): void => {
      setChosenDate(nextDate === today ? null : nextDate);
      chooseMonth(null);
    },
    [today, setChosenDate, chooseMonth],
  );

  const open = useMemo((): OpenStation => {
    return {
      station,
      today,
      day,
      isToday: day.date === today,
      focusTime,
      month,
      chooseDate,
      chooseMonth,
    };
  }, [station, today, day, focusTime, month, chooseDate, chooseMonth]);

  return <OpenStationContext value={open}>{children}</OpenStationContext>;
}
