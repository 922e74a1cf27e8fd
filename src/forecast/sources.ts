import { relativeDay } from "@/dateText";
import type { Source } from "@/forecastSchema";
import type { Format } from "@/settings/hooks/useFormat";
import { dateAt, DAY, HOUR } from "@/time";

export const SOURCE_LABELS = { weather: "Weather", waves: "Waves", air: "Air quality" };

/** A short reason for a missing value, by the status of its source. */
export const MISSING_VALUE_REASONS: Record<Source["status"], string> = {
  ok: "No forecast for this hour",
  "not imported": "No forecast yet",
  "outside the grid": "Outside the forecast area",
  "no sea node": "No open sea near here",
};

/** Models run every 6 to 12 hours, so a day without one means that imports have stopped. */
const OLD_RUN = DAY;

function latest(instants: readonly string[]): number | null {
  return instants.length > 0 ? Math.max(...instants.map(Date.parse)) : null;
}

/** The run that `time` is forecast from or, outside the forecast, the newest. */
export function runAt({ runs }: Source, time: number): number | null {
  const serving = runs.filter(
    ({ from, to }) => time >= Date.parse(from) && time < Date.parse(to) + HOUR,
  );
  return latest((serving.length > 0 ? serving : runs).map(({ run }) => run));
}

export function lastForecastHour({ runs }: Source): number | null {
  return latest(runs.map(({ to }) => to));
}

/** "30 hours" or "3 days" for a run that is old enough to mention, otherwise null. */
export function oldRunAge(run: number, now: number): string | null {
  const age = now - run;
  if (age <= OLD_RUN) return null;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} hours` : `${Math.floor(age / DAY)} days`;
}

/** "today at 07:00". */
export function momentText(time: number, zone: string, today: string, format: Format): string {
  return `${relativeDay(dateAt(time, zone), today)} at ${format.time(time, zone)}`;
}
