import { useCallback, useEffect, useState } from "react";
import { contains, MINUTE, SECOND, type Span } from "@/time";

const STEP = 5 * MINUTE;
const LINGER = 6 * SECOND;

/** The time under the finger on a day's chart. It lingers, then the chart returns to rest. */
export function useTouchedTime(day: Span): [number | null, (fraction: number) => void] {
  const [touched, setTouched] = useState<number | null>(null);

  useEffect(() => {
    if (touched === null) return;
    const timer = setTimeout(() => setTouched(null), LINGER);
    return () => clearTimeout(timer);
  }, [touched]);

  const touch = useCallback(
    (fraction: number) => {
      const steps = Math.round((fraction * (day.end - day.start)) / STEP);
      setTouched(Math.min(day.start + steps * STEP, day.end - STEP));
    },
    [day],
  );

  return [touched !== null && contains(day, touched) ? touched : null, touch];
}
