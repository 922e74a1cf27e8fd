import { getMoonPosition } from "suncalc";
import { angleBetween, type Position } from "@/geometry";
import { discOf, MOON_RADIUS_KM, type Viewpoint, viewpointAt } from "@/sky/discs";
import { createMoonPath, type MoonPath } from "@/sky/moonTrack";
import { type SkyEvent, splitDayAtCrossings } from "@/sky/skyEvent";
import { along } from "@/sky/track";
import { DAY, MINUTE, type Span } from "@/time";

const EARTH_SPIN_DEG = 360 / DAY;

export type MoonEvent = SkyEvent<"moonrise" | "upperTransit" | "moonset" | "lowerTransit">;

/** A measure whose change of sign is an event. */
interface Signal {
  at(time: number): number;
  /** Per millisecond. */
  fastestChange: number;
  upward: MoonEvent["kind"];
  downward: MoonEvent["kind"];
}

/**
 * Reads the signal at half past each minute, so events come out rounded and the same for any span.
 * It skips only the minutes in which the signal cannot reach zero, so a brief rise is still found.
 */
function signChanges(signal: Signal, span: Span): MoonEvent[] {
  const events: MoonEvent[] = [];
  let time = (Math.ceil(span.start / MINUTE) - 1) * MINUTE;
  let before = signal.at(time + MINUTE / 2);
  for (;;) {
    time += (Math.floor(Math.abs(before) / signal.fastestChange / MINUTE) + 1) * MINUTE;
    if (!(time < span.end)) return events;
    const after = signal.at(time + MINUTE / 2);
    if (before <= 0 && after > 0) events.push({ kind: signal.upward, time });
    if (before > 0 && after <= 0) events.push({ kind: signal.downward, time });
    before = after;
  }
}

function clearance(path: MoonPath, from: Viewpoint, time: number): number {
  const { track, progress } = path(time);
  return discOf(track, MOON_RADIUS_KM, from, progress).clearance;
}

/** Degrees of longitude to the nearer of the meridian and its far side; negative in the east. */
function westOfMeridian(path: MoonPath, { lon }: Position, time: number): number {
  const { track, progress } = path(time);
  return 90 - angleBetween(along(track.lon, progress), lon - 90);
}

/** In time order. suncalc's own search drops a day's second rise or set, as polar days can have. */
export function moonEvents(position: Position, span: Span): MoonEvent[] {
  const path = createMoonPath();
  const from = viewpointAt(position);
  const signals: Signal[] = [
    {
      at: (time) => clearance(path, from, time),
      fastestChange: from.fastestClimb,
      upward: "moonrise",
      downward: "moonset",
    },
    {
      at: (time) => westOfMeridian(path, position, time),
      fastestChange: EARTH_SPIN_DEG,
      upward: "upperTransit",
      downward: "lowerTransit",
    },
  ];
  return signals.flatMap((signal) => signChanges(signal, span)).sort((a, b) => a.time - b.time);
}

/** A day's events, and the spans in which the moon is above and below the horizon. */
export function getMoonDay(
  position: Position,
  day: Span,
): { events: MoonEvent[]; up: Span[]; down: Span[] } {
  const events = moonEvents(position, day);
  const isUpAllDay = (): boolean =>
    clearance(createMoonPath(), viewpointAt(position), day.start) > 0;
  return { events, ...splitDayAtCrossings(day, events, isUpAllDay) };
}

export function moonAzimuth({ lat, lon }: Position, time: number): number {
  return getMoonPosition(new Date(time), lat, lon).azimuth;
}
