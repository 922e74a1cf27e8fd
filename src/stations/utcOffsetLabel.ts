import { offsetText } from "@/dateText";
import { services } from "@/services";
import { offsetMinutes } from "@/time";

/** "UTC−8" when the offset of `zone` differs from the phone's at `time`, otherwise null. */
export function getUtcOffsetLabel(time: number, zone: string): string | null {
  const offset = offsetMinutes(time, zone);
  return offset === services().clock.offsetMinutes(time) ? null : offsetText(offset);
}
