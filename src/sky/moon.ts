import { getMoonPosition, getMoonTimes } from "suncalc";
import type { Position } from "@/geometry";
import type { SkyEvent } from "@/sky/skyEvent";
import { contains, DAY, MINUTE, roundToMinute, type Span } from "@/time";

const MOON_EVENTS = [
  { kind: "moonrise", field: "rise" },
  { kind: "upperTransit", field: "transit" },
  { kind: "moonset", field: "set" },
  { kind: "lowerTransit", field: "lowerTransit" },
] as const;

/** Beyond this latitude the moon can rise, or set, twice within 24 hours. */
const TWICE_A_DAY_LATITUDE = 60;

export type MoonEvent = SkyEvent<(typeof MOON_EVENTS)[number]["kind"]>;

/** At most one event of each kind in the 24 hours from `start`, not yet rounded. */
function scanFrom(start: number, { lat, lon }: Position): MoonEvent[] {
  const times = getMoonTimes(new Date(start), lat, lon, -(start % DAY) / MINUTE);
  return MOON_EVENTS.flatMap(({ kind, field }) => {
    const time = times[field];
    return time ? [{ kind, time: time.getTime() }] : [];
  });
}

/**
 * In time order. Scans whole UTC days, so that every span agrees on an event's time. At high
 * latitudes the scans overlap by half, and each catches the second rise or set that another drops.
 */
export function moonEvents(position: Position, span: Span): MoonEvent[] {
  const step = Math.abs(position.lat) > TWICE_A_DAY_LATITUDE ? DAY / 2 : DAY;
  const first = (Math.floor((span.start - MINUTE) / step) + 1) * step - DAY;

  const events: MoonEvent[] = [];
  const isNew = ({ kind, time }: MoonEvent): boolean =>
    !events.some((known) => known.kind === kind && Math.abs(known.time - time) < MINUTE);
  for (let start = first; start < span.end; start += step) {
    events.push(...scanFrom(start, position).filter(isNew));
  }
  return events
    .sort((a, b) => a.time - b.time)
    .map(({ kind, time }) => ({ kind, time: roundToMinute(time) }))
    .filter((event) => contains(span, event.time));
}

export function moonAzimuth({ lat, lon }: Position, time: number): number {
  return getMoonPosition(new Date(time), lat, lon).azimuth;
}
