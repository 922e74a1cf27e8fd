import { createContext, useContext } from "react";
import type { Station } from "@/station";
import type { CalendarDay } from "@/time";

export const MONTHS_AHEAD = 12;

/** The station on screen, and the day that all its tabs share. */
export interface OpenStation {
  station: Station;
  today: string;
  day: CalendarDay;
  isToday: boolean;
  /** Now, or midday on any other day. Screens say which. */
  focusTime: number;
  /** The month that tabs with a month table show, or null while they show the day. */
  month: string | null;
  chooseDate(date: string): void;
  chooseMonth(month: string | null): void;
}

export const OpenStationContext = createContext<OpenStation | null>(null);

export function useOpenStation(): OpenStation {
  const open = useContext(OpenStationContext);
  if (!open) throw new Error("No station is open.");
  return open;
}
