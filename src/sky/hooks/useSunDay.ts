import { useMemo } from "react";
import type { Position } from "@/geometry";
import { sunDay, type SunDay } from "@/sky/sun";
import type { CalendarDay } from "@/time";

export function useSunDay(position: Position, day: CalendarDay): SunDay {
  return useMemo(() => sunDay(position, day), [position, day]);
}
