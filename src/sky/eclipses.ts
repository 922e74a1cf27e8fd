import bundledTable from "@/assets/data/eclipses.json";
import type { Position } from "@/geometry";
import { clamp } from "@/numbers";
import {
  DEGREE,
  discOf,
  hiddenFraction,
  MOON_RADIUS_KM,
  separation,
  SUN_RADIUS_KM,
  type Viewpoint,
  viewpointAt,
} from "@/sky/discs";
import {
  ECLIPSE_REACH,
  type EclipseTable,
  type LunarEclipseEntry,
  type SolarEclipseEntry,
} from "@/sky/eclipseTable";
import { HOUR, MINUTE, roundToMinute, SECOND, type Span, spanAround } from "@/time";

const FASTEST_APPROACH = (0.9 * DEGREE) / HOUR;
const LUNAR_STAGES = ["total", "partial", "penumbral"] as const;

/** An eclipse as seen from one place: only what happens with the body above the horizon. */
export interface VisibleEclipse extends Span {
  kind: "solar" | "lunar";
  stage: "annular" | (typeof LUNAR_STAGES)[number];
  peak: number;
  /** Of the sun's disc at the peak. Null for a lunar eclipse. */
  covered_pct: number | null;
}

interface Sighting extends Pick<VisibleEclipse, "kind" | "stage" | "covered_pct"> {
  /** Greatest when the eclipse is. */
  depth: number;
}

/** What can be seen at one instant or, if nothing, the least time until something could be. */
type Glance = Sighting | { wait: number };

function glanceAtSun(entry: SolarEclipseEntry, from: Viewpoint, sincePeak: number): Glance {
  const sun = discOf(entry.sun, SUN_RADIUS_KM, from, sincePeak / ECLIPSE_REACH);
  const moon = discOf(entry.moon, MOON_RADIUS_KM, from, sincePeak / ECLIPSE_REACH);
  const gap = separation(sun, moon);
  const wait = Math.max(
    -sun.clearance / from.fastestClimb,
    (gap - sun.radius - moon.radius) / FASTEST_APPROACH,
  );
  if (wait > 0) return { wait };

  const centralStage = moon.radius > sun.radius ? "total" : "annular";
  const stage = gap < Math.abs(moon.radius - sun.radius) ? centralStage : "partial";
  // A sliver of sun still blinds, so only totality reads 100%.
  const covered_pct =
    stage === "total" ? 100 : clamp(Math.round(100 * hiddenFraction(sun, moon)), 1, 99);
  return { kind: "solar", stage, covered_pct, depth: -gap };
}

function glanceAtMoon(entry: LunarEclipseEntry, from: Viewpoint, sincePeak: number): Glance {
  const moon = discOf(entry.moon, MOON_RADIUS_KM, from, sincePeak / ECLIPSE_REACH);
  const wait = -moon.clearance / from.fastestClimb;
  const fromPeak = Math.abs(sincePeak);
  const stage = LUNAR_STAGES.find((name) => fromPeak < entry.reach_min[name] * MINUTE);
  if (wait > 0 || !stage) return { wait };
  return { kind: "lunar", stage, covered_pct: null, depth: -fromPeak };
}

/** Glances in the middle of each step. Gives the span with sightings, and the deepest of them. */
function watch(
  glanceAt: (time: number) => Glance,
  span: Span,
  step: number,
): (Span & { peak: number; deepest: Sighting }) | null {
  let seen: ReturnType<typeof watch> = null;
  for (let start = span.start; start < span.end; start += step) {
    const time = start + step / 2;
    const glance = glanceAt(time);
    if ("wait" in glance) {
      start += step * Math.max(0, Math.floor(glance.wait / step));
      continue;
    }
    seen ??= { start, end: start, peak: time, deepest: glance };
    seen.end = start + step;
    if (glance.depth > seen.deepest.depth) {
      seen.peak = time;
      seen.deepest = glance;
    }
  }
  return seen;
}

function asSeenFrom(from: Viewpoint, entry: EclipseTable[number]): VisibleEclipse | null {
  const worldPeak = Date.parse(entry.peak);
  const glanceAt = (time: number): Glance =>
    "sun" in entry
      ? glanceAtSun(entry, from, time - worldPeak)
      : glanceAtMoon(entry, from, time - worldPeak);

  const whole = watch(glanceAt, spanAround(roundToMinute(worldPeak), ECLIPSE_REACH), MINUTE);
  if (!whole) return null;
  // Totality can be over in less than a minute.
  const { peak, deepest } = watch(glanceAt, spanAround(whole.peak, MINUTE), 2 * SECOND) ?? whole;
  const { kind, stage, covered_pct } = deepest;
  return {
    kind,
    stage,
    covered_pct,
    start: whole.start,
    peak: roundToMinute(peak),
    end: whole.end,
  };
}

/** The first `count` eclipses visible from a place that are not over by `time`. */
export function nextEclipses(position: Position, time: number, count: number): VisibleEclipse[] {
  const table: EclipseTable = bundledTable;
  const from = viewpointAt(position);
  const visible: VisibleEclipse[] = [];
  for (const entry of table.filter(({ peak }) => Date.parse(peak) + ECLIPSE_REACH > time)) {
    const eclipse = asSeenFrom(from, entry);
    if (eclipse && eclipse.end > time) visible.push(eclipse);
    if (visible.length === count) break;
  }
  return visible;
}
