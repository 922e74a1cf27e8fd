import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Position } from "@/geometry";
import { getMoonDay, moonEvents } from "@/sky/moon";
import { moonPhase } from "@/sky/moonPhase";
import { type SkyEvent, timesOf, sumDurations } from "@/sky/skyEvent";
import { sunDay, sunEvents } from "@/sky/sun";
import { calendarDay, DAY, HOUR, MINUTE, spanAround } from "@/time";
import { type Figure, percentile } from "../scorecard";
import { agreement, eclipseFigures } from "./skyEclipses";

type Body = "sun" | "moon";
type AlmanacEvent = Position & { body: Body; time: string; event: string };
type PolarDay = Position & { body: Body; date: string; state: "alwaysUp" | "alwaysDown" };
type Quarter = { phase: keyof typeof QUARTER_NAMES; time: string };

// The app has no use for the sun's lower transit.
const EVENT_KINDS: Record<Body, Record<string, string>> = {
  sun: { rise: "sunrise", set: "sunset", upperTransit: "solarNoon" },
  moon: {
    rise: "moonrise",
    set: "moonset",
    upperTransit: "upperTransit",
    lowerTransit: "lowerTransit",
  },
};
const QUARTER_NAMES = {
  new: "New moon",
  firstQuarter: "First quarter",
  full: "Full moon",
  lastQuarter: "Last quarter",
};
const EVENTS_OF = { sun: sunEvents, moon: moonEvents };

/** Infinite when the app has no such event within an hour. */
function errorMinutes(expected: AlmanacEvent): number {
  const time = Date.parse(expected.time);
  const events: SkyEvent<string>[] = EVENTS_OF[expected.body](expected, spanAround(time, HOUR));
  const found = timesOf(events, EVENT_KINDS[expected.body][expected.event]);
  return Math.min(...found.map((ours) => Math.abs(ours - time))) / MINUTE;
}

function eventFigure(body: Body, almanac: AlmanacEvent[]): Figure {
  const errors = almanac
    .filter((event) => event.body === body && event.event in EVENT_KINDS[body])
    .map(errorMinutes);
  const found = errors.filter(Number.isFinite);
  const p95 = percentile(errors, 0.95);
  return {
    name: `${body} rises, sets and transits`,
    measured: `${found.length} of ${errors.length} found; error ${percentile(errors, 0.5)} min at the median, ${p95} at the 95th percentile, ${Math.max(...found)} at worst`,
    target: { text: "within 1 min at the 95th percentile", met: p95 <= 1 },
  };
}

function agreesOnPolarDay(expected: PolarDay): boolean {
  const day = calendarDay(expected.date, "UTC");
  const up =
    expected.body === "sun" ? sunDay(expected, day).daylight : getMoonDay(expected, day).up;
  return sumDurations(up) === (expected.state === "alwaysUp" ? DAY : 0);
}

function agreesOnQuarter({ phase, time }: Quarter): boolean {
  return moonPhase(calendarDay(time.slice(0, 10), "UTC")).name === QUARTER_NAMES[phase];
}

export default async function checkSky(referenceFolder: string): Promise<Figure[]> {
  const read = <Row>(name: string): Row[] =>
    JSON.parse(readFileSync(join(referenceFolder, "sky", `${name}.json`), "utf8"));
  const almanac = read<AlmanacEvent>("riseset");
  return [
    eventFigure("sun", almanac),
    eventFigure("moon", almanac),
    agreement("days with no rise or set", read<PolarDay>("polar").map(agreesOnPolarDay)),
    agreement("quarters named on their day", read<Quarter>("moonphases").map(agreesOnQuarter)),
    ...eclipseFigures(read("eclipses")),
  ];
}
