import { useMemo } from "react";
import { clockText, hourText } from "@/dateText";
import { useSettings } from "@/settings/hooks/useSettings";
import type { Span } from "@/time";
import { unitsFor, type Units } from "@/units";

export type Format = Units & {
  clock24: boolean;
  /** "16:05" or "4:05pm". */
  time(time: number, zone: string): string;
  /** "10:47–12:47". */
  span(span: Span, zone: string): string;
  /** "16" or "4pm". */
  hour(hour: number): string;
};

/** The user's units and clock. The object changes only when they do. */
export function useFormat(): Format {
  const { heightUnit, speedUnit, pressureUnit, tempUnit, clock24 } = useSettings();
  return useMemo(() => {
    const time: Format["time"] = (instant, zone) => clockText(instant, zone, clock24);
    return {
      ...unitsFor({ heightUnit, speedUnit, pressureUnit, tempUnit }),
      clock24,
      time,
      span: ({ start, end }, zone) => `${time(start, zone)}–${time(end, zone)}`,
      hour: (hour) => hourText(hour, clock24),
    };
  }, [heightUnit, speedUnit, pressureUnit, tempUnit, clock24]);
}
