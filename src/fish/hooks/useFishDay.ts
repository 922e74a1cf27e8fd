import { useMemo } from "react";
import { type FishDay, fishDays } from "@/fish/fishDay";
import type { Station } from "@/station";

export function useFishDay(station: Station, date: string): FishDay {
  return useMemo(() => fishDays(station, date, date)[0], [station, date]);
}
