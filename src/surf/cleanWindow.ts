import { commonest } from "@/surf/commonest";
import { isFlat, type SurfHour } from "@/surf/surfHour";
import { swellKind } from "@/surf/swells";
import { HOUR, MINUTE, overlaps, type Span } from "@/time";
import { beaufortForce } from "@/wind/beaufort";

const SHORTEST_WINDOW = 30 * MINUTE;
const GALE_FORCE = 8;

/** Why an hour is not clean. */
export type Spoiler =
  | "no waves forecast"
  | "no wind forecast"
  | "gale"
  | "strong offshore"
  | "flat"
  | "heading away"
  | "choppy"
  | "onshore"
  | "cross-shore"
  | "no bearing";

export interface CleanWindow extends Span {
  hours: SurfHour[];
}

export type Outlook = { window: CleanWindow } | { window: null; reason: Spoiler | "dark" };

function danger({ wind }: SurfHour): Spoiler | null {
  if (wind.effect === "strong offshore") return "strong offshore";
  const strongest = Math.max(wind.kph ?? 0, wind.gust_kph ?? 0);
  return beaufortForce(strongest) >= GALE_FORCE ? "gale" : null;
}

function seaSpoiler({ sea, lead, swell_m, trains }: SurfHour): Spoiler | null {
  if (sea === null || swell_m === null) return "no waves forecast";
  if (lead && !isFlat(lead.height_m)) {
    return sea.shows === "swell" && swellKind(lead.period_s) !== "chop" ? null : "choppy";
  }
  const other = trains.find((train) => !isFlat(train.height_m));
  if (!other) return "flat";
  return other.role === "heading away" ? "heading away" : "choppy";
}

function windSpoiler({ wind: { kph, effect } }: SurfHour): Spoiler | null {
  if (effect === null) return kph === null ? "no wind forecast" : "no bearing";
  if (effect === "onshore" || effect === "cross-onshore") return "onshore";
  return effect === "cross-shore" ? effect : null;
}

function spoilerOf(hour: SurfHour): Spoiler | null {
  return danger(hour) ?? seaSpoiler(hour) ?? windSpoiler(hour);
}

/** Each hour's values stand until the next hour. */
export function hoursDuring(hours: readonly SurfHour[], spans: readonly Span[]): SurfHour[] {
  return hours.filter(({ time }) =>
    spans.some((span) => overlaps(span, { start: time, end: time + HOUR })),
  );
}

function cleanRuns(hours: readonly SurfHour[], light: Span): CleanWindow[] {
  const runs: CleanWindow[] = [];
  for (const hour of hoursDuring(hours, [light]).filter((each) => !spoilerOf(each))) {
    const start = Math.max(hour.time, light.start);
    const end = Math.min(hour.time + HOUR, light.end);
    const last = runs.at(-1);
    if (last?.end === start) Object.assign(last, { end, hours: [...last.hours, hour] });
    else runs.push({ start, end, hours: [hour] });
  }
  return runs;
}

const lengthOf = (span: Span): number => span.end - span.start;

/** The longest run of clean hours in the daylight still to come, or the main reason for none. */
export function cleanestWindow(
  hours: readonly SurfHour[],
  daylight: readonly Span[],
  now: number,
): Outlook {
  const lightLeft = daylight
    .map(({ start, end }) => ({ start: Math.max(start, now), end }))
    .filter((light) => lengthOf(light) > 0);
  const window = lightLeft
    .flatMap((light) => cleanRuns(hours, light))
    .sort((a, b) => lengthOf(b) - lengthOf(a) || a.start - b.start)
    .find((run) => lengthOf(run) >= SHORTEST_WINDOW);
  if (window) return { window };

  const spoilers = hoursDuring(hours, lightLeft).flatMap((hour) => spoilerOf(hour) ?? []);
  return { window: null, reason: commonest(spoilers) ?? "dark" };
}
