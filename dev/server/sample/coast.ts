import type { Position } from "@/geometry";
import type { Station } from "@/station";

/** A stretch of shore with its own repeatable luck. Each `channel` is an independent series. */
export interface Coast extends Position {
  seaward_deg: number;
  /** 0 to 1, unrelated from one whole `index` to the next. */
  chance(channel: number, index: number): number;
  /** −1 to 1, drifting smoothly to a new value with each unit of `progress`. */
  drift(channel: number, progress: number): number;
}

function scramble(value: number): number {
  const mixed = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
  return mixed ^ (mixed >>> 15);
}

export function coastOf({ lat, lon, seawardBearing_deg }: Station): Coast {
  // Stations in the same 3° square share their weather.
  const seed = scramble(Math.round(lat / 3) * 1000 + Math.round(lon / 3));
  const chance = (channel: number, index: number): number =>
    (scramble(scramble(scramble(seed + channel) + index)) >>> 0) / 2 ** 32;
  const drift = (channel: number, progress: number): number => {
    const index = Math.floor(progress);
    const eased = (1 - Math.cos(Math.PI * (progress - index))) / 2;
    return 2 * (chance(channel, index) * (1 - eased) + chance(channel, index + 1) * eased) - 1;
  };
  return { lat, lon, seaward_deg: seawardBearing_deg ?? 270, chance, drift };
}
