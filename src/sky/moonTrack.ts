import { getMoonPosition } from "suncalc";
import { type Overhead, type Track, trackThrough } from "@/sky/track";
import { DAY } from "@/time";

/** The track that covers a time, and the time's progress along it. */
export type MoonPath = (time: number) => { track: Track; progress: number };

/**
 * Two bearings fix the point under the moon. The one from the North Pole gives its longitude, and
 * the one from the equator, a quarter turn west of that, gives its latitude.
 */
function moonOverhead(time: number): Overhead {
  const fromPole = getMoonPosition(new Date(time), 90, 0);
  const lon = 180 - fromPole.azimuth;
  const lat = 90 - getMoonPosition(new Date(time), 0, lon - 90).azimuth;
  return { lat, lon, distance_km: fromPole.distance };
}

/** The lunar series is slow to sum, so it is summed at 00:00 and 12:00 UTC and interpolated. */
export function createMoonPath(): MoonPath {
  const fixes: Record<number, Overhead> = {};
  const tracks: Record<number, Track> = {};
  const fixAt = (halfDay: number): Overhead =>
    (fixes[halfDay] ??= moonOverhead((halfDay * DAY) / 2));
  return (time) => {
    const day = Math.floor(time / DAY);
    tracks[day] ??= trackThrough([fixAt(2 * day), fixAt(2 * day + 1), fixAt(2 * day + 2)]);
    return { track: tracks[day], progress: 2 * (time / DAY - day) - 1 };
  };
}
