// Decides which run supplies each hour. Reading serves that, and the import deletes the rest.
import { HOUR } from "@/time";
import type { Frame } from "./frames";
import { groupBy } from "./groupBy";
import { hourlyTerms, type Term } from "./hourlyTerms";
import type { Quantity } from "./quantities";

/** A station's share of one batch. */
export interface Series {
  batch_id: number;
  model: string;
  run: Date;
  sampling: string;
  keep_from: Date;
  frames: Frame[];
}

type FrameOf<S extends Series> = S["frames"][number];

export interface Supply<S extends Series> {
  series: S;
  terms: Term<FrameOf<S>>[];
}

/** For each quantity, what supplies it, by hours since 1970. */
export type Timeline<S extends Series> = Map<Quantity, Map<number, Supply<S>>>;

/** The newest run first and, within a run, the latest import. */
export function newestFirst<S extends Series>(stored: readonly S[]): S[] {
  return [...stored].sort((a, b) => b.run.getTime() - a.run.getTime() || b.batch_id - a.batch_id);
}

/** Newest first. A run that came in several imports becomes one series. */
export function wholeRuns<S extends Series>(stored: readonly S[]): S[] {
  const runKey = ({ model, run, sampling }: S): string => `${model} ${run.getTime()} ${sampling}`;
  return groupBy(newestFirst(stored), runKey).map((imports) => {
    if (imports.length === 1) return imports[0];
    const versions = groupBy(
      imports.flatMap((series) => series.frames),
      ({ quantity, start, end }) => `${quantity} ${start} ${end}`,
    );
    return { ...imports[0], frames: versions.map(([latest]) => latest) };
  });
}

/** `stored` is all that one station has of one kind. */
export function timelineOf<S extends Series>(stored: readonly S[]): Timeline<S> {
  const firstHour = Math.max(...stored.map((series) => series.keep_from.getTime())) / HOUR;
  const timeline: Timeline<S> = new Map();

  for (const series of wholeRuns(stored.filter(({ frames }) => frames.length > 0))) {
    const runHour = series.run.getTime() / HOUR;
    for (const frames of groupBy<FrameOf<S>>(series.frames, (frame) => frame.quantity)) {
      const supplies = timeline.get(frames[0].quantity) ?? new Map<number, Supply<S>>();
      timeline.set(frames[0].quantity, supplies);
      hourlyTerms(frames).forEach((terms, step) => {
        const hour = runHour + step;
        if (hour >= firstHour && !supplies.has(hour)) supplies.set(hour, { series, terms });
      });
    }
  }
  return timeline;
}
