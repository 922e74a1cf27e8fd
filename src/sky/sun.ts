import { getPosition, getTimes } from "suncalc";
import type { Position } from "@/geometry";
import { type SkyEvent, splitDayAtCrossings, timesOf } from "@/sky/skyEvent";
import { type CalendarDay, contains, DAY, roundToMinute, type Span } from "@/time";

/** In the order of a solar day. Dawn and dusk are civil: the sun is 6° below the horizon. */
const SUN_EVENTS = ["dawn", "sunrise", "solarNoon", "sunset", "dusk"] as const;

export type SunEvent = SkyEvent<(typeof SUN_EVENTS)[number]>;

/**
 * Events belong to the calendar day, so where the sun sets after midnight, `sunset` comes before
 * `sunrise`. Ask `daylight` whether the sun is up.
 */
export interface SunDay {
  /** In time order. Near the poles a day can hold two of a kind. */
  events: SunEvent[];
  firstLight: number | null;
  sunrise: number | null;
  sunset: number | null;
  lastLight: number | null;
  riseAzimuth_deg: number | null;
  setAzimuth_deg: number | null;
  /** Sunrise to sunset, cut to the day. `night` is the rest of it. */
  daylight: Span[];
  night: Span[];
}

/** In time order. Goes by solar days, since only those hold at most one event of a kind. */
export function sunEvents({ lat, lon }: Position, span: Span): SunEvent[] {
  const solarOffset = (lon / 360) * DAY;
  // A true solar day starts up to 17 minutes from a mean one.
  const margin = DAY / 48;
  const first = Math.floor((span.start + solarOffset - margin) / DAY);
  const last = Math.floor((span.end + solarOffset + margin) / DAY);

  const events: SunEvent[] = [];
  for (let solarDay = first; solarDay <= last; solarDay++) {
    const times = getTimes(new Date((solarDay + 0.5) * DAY - solarOffset), lat, lon);
    for (const kind of SUN_EVENTS) {
      const time = times[kind];
      if (time) events.push({ kind, time: roundToMinute(time.getTime()) });
    }
  }
  return events.filter((event) => contains(span, event.time));
}

export function sunAzimuth({ lat, lon }: Position, time: number): number {
  return getPosition(new Date(time), lat, lon).azimuth;
}

function isPolarNight({ lat, lon }: Position, day: Span): boolean {
  return getTimes(new Date((day.start + day.end) / 2), lat, lon).alwaysDown === true;
}

export function sunDay(position: Position, day: CalendarDay): SunDay {
  const events = sunEvents(position, day);
  const sunrise = timesOf(events, "sunrise").at(0) ?? null;
  const sunset = timesOf(events, "sunset").at(-1) ?? null;
  const { up, down } = splitDayAtCrossings(day, events, () => !isPolarNight(position, day));
  return {
    events,
    firstLight: timesOf(events, "dawn").at(0) ?? null,
    sunrise,
    sunset,
    lastLight: timesOf(events, "dusk").at(-1) ?? null,
    riseAzimuth_deg: sunrise === null ? null : sunAzimuth(position, sunrise),
    setAzimuth_deg: sunset === null ? null : sunAzimuth(position, sunset),
    daylight: up,
    night: down,
  };
}
