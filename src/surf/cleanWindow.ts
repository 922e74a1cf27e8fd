import { findMode } from "@/surf/findMode";
import { getHazard, type Hazard } from "@/surf/hazards";
import { isFlat, type SurfHour } from "@/surf/surfHour";
import { swellKind } from "@/surf/swells";
import { HOUR, MINUTE, overlaps, type Span } from "@/time";

const MIN_WINDOW_DURATION = 30 * MINUTE;
const MISSING_DATA_REASONS = ["no swell forecast", "no wind forecast", "no bearing"] as const;

/** Why an hour is not clean. */
export type RejectionReason =
  | Hazard
  | (typeof MISSING_DATA_REASONS)[number]
  | "flat"
  | "heading away"
  | "choppy"
  | "onshore"
  | "cross-shore";

export interface CleanWindow extends Span {
  hours: SurfHour[];
}

export type Outlook =
  { window: CleanWindow; reason: null } | { window: null; reason: RejectionReason | "no daylight" };

function getSeaRejection({ sea, lead, swell_m, trains }: SurfHour): RejectionReason | null {
  if (sea?.shows === "flat") return "flat";
  if (sea === null || swell_m === null) return "no swell forecast";
  if (lead && !isFlat(lead.height_m)) {
    return sea.shows === "swell" && swellKind(lead.period_s) !== "chop" ? null : "choppy";
  }
  const dominantTrain = trains.find((train) => !isFlat(train.height_m)) ?? sea.train;
  if (dominantTrain?.role === "heading away") return "heading away";
  return sea.shows === "total" ? "choppy" : "flat";
}

function getWindRejection({ wind }: SurfHour): RejectionReason | null {
  if (wind.effect === "onshore" || wind.effect === "cross-onshore") return "onshore";
  if (wind.effect === "cross-shore") return "cross-shore";
  if (wind.effect !== null) return null;
  return wind.kph === null || wind.from_deg === null ? "no wind forecast" : "no bearing";
}

function getRejectionReason(hour: SurfHour): RejectionReason | null {
  return getHazard(hour.wind) ?? getSeaRejection(hour) ?? getWindRejection(hour);
}

/** Each hour's values stand until the next hour. */
export function hoursDuring(hours: readonly SurfHour[], spans: readonly Span[]): SurfHour[] {
  return hours.filter(({ time }) =>
    spans.some((span) => overlaps(span, { start: time, end: time + HOUR })),
  );
}

/** The runs of consecutive clean hours, clipped to `span`. */
function findCleanRuns(hours: readonly SurfHour[], span: Span): CleanWindow[] {
  const runs: CleanWindow[] = [];
  for (const hour of hoursDuring(hours, [span])) {
    if (getRejectionReason(hour)) continue;
    const start = Math.max(hour.time, span.start);
    const end = Math.min(hour.time + HOUR, span.end);
    const lastRun = runs.at(-1);
    if (lastRun?.end === start) {
      lastRun.end = end;
      lastRun.hours.push(hour);
    } else {
      runs.push({ start, end, hours: [hour] });
    }
  }
  return runs;
}

const getDuration = (span: Span): number => span.end - span.start;

/** The longest clean run in the `daylight` after `now`, or the most frequent rejection reason. */
export function findCleanestWindow(
  hours: readonly SurfHour[],
  daylight: readonly Span[],
  now: number,
): Outlook {
  const remainingDaylight = daylight
    .map(({ start, end }) => ({ start: Math.max(start, now), end }))
    .filter((span) => getDuration(span) >= MIN_WINDOW_DURATION);
  const window = remainingDaylight
    .flatMap((span) => findCleanRuns(hours, span))
    .sort((a, b) => getDuration(b) - getDuration(a) || a.start - b.start)
    .find((run) => getDuration(run) >= MIN_WINDOW_DURATION);
  if (window) return { window, reason: null };

  const reasons = hoursDuring(hours, remainingDaylight)
    .map(getRejectionReason)
    .filter((reason) => reason !== null);
  return { window: null, reason: findMode(reasons) ?? "no daylight" };
}

/** Whether `outlook` lacks a window because of missing data rather than poor conditions. */
export function isInconclusive(outlook: Outlook): boolean {
  return MISSING_DATA_REASONS.some((reason) => reason === outlook.reason);
}
