// Turns one run's steps and windows of a quantity into hours.
import type { Frame } from "./frames";

export const LONGEST_GAP_HOURS = 6;

/** An hour's value is the sum of its terms' values, each times its weight. */
export interface Term<F extends Frame> {
  frame: F;
  weight: number;
}

/** For each step, the windows that start or end there. */
export type WindowIndex<F extends Frame> = Map<number, F[]>;

export function addWindow<F extends Frame>(index: WindowIndex<F>, window: F): void {
  for (const step of [window.start, window.end]) {
    index.set(step, [...(index.get(step) ?? []), window]);
  }
}

/** The fewest windows that, added and subtracted, make up a stretch: 9–12 is 6–12 less 6–9. */
export function windowsMaking<F extends Frame>(
  index: WindowIndex<F>,
  start: number,
  end: number,
): Term<F>[] | null {
  const paths = new Map<number, Term<F>[]>([[start, []]]);
  for (const [step, path] of paths) {
    for (const frame of index.get(step) ?? []) {
      const forwards = frame.start === step;
      const reached = forwards ? frame.end : frame.start;
      if (paths.has(reached)) continue;
      const longer = [...path, { frame, weight: forwards ? 1 : -1 }];
      if (reached === end) return longer;
      paths.set(reached, longer);
    }
  }
  return null;
}

/** Each hour takes an even share of the shortest stretch around it, so nothing counts twice. */
function spreadWindows<F extends Frame>(windows: F[], hours: Map<number, Term<F>[]>): void {
  const index: WindowIndex<F> = new Map();
  for (const window of windows) addWindow(index, window);
  const steps = [...index.keys()].sort((a, b) => a - b);

  for (let next = 1; next < steps.length; next++) {
    const [start, end] = [steps[next - 1], steps[next]];
    const path = end - start <= LONGEST_GAP_HOURS && windowsMaking(index, start, end);
    if (!path) continue;
    const terms = path.map(({ frame, weight }) => {
      // Rain is a total over its window. Everything else is a mean.
      const toTotal = frame.quantity === "rain" ? 1 : frame.end - frame.start;
      return { frame, weight: (weight * toTotal) / (end - start) };
    });
    for (let hour = start + 1; hour <= end; hour++) hours.set(hour, terms);
  }
}

function joinInstants<F extends Frame>(instants: F[], hours: Map<number, Term<F>[]>): void {
  instants.sort((a, b) => a.end - b.end);
  instants.forEach((frame, index) => {
    hours.set(frame.end, [{ frame, weight: 1 }]);
    const next = instants.at(index + 1);
    if (!next || next.end - frame.end > LONGEST_GAP_HOURS) return;
    for (let hour = frame.end + 1; hour < next.end; hour++) {
      const fraction = (hour - frame.end) / (next.end - frame.end);
      hours.set(hour, [
        { frame, weight: 1 - fraction },
        { frame: next, weight: fraction },
      ]);
    }
  });
}

/** By hours after the run. Where an hour has both, instants win over windows. */
export function hourlyTerms<F extends Frame>(frames: readonly F[]): Map<number, Term<F>[]> {
  const hours = new Map<number, Term<F>[]>();
  const windows = frames.filter((frame) => frame.start < frame.end);
  const instants = frames.filter((frame) => frame.start === frame.end);
  spreadWindows(windows, hours);
  joinInstants(instants, hours);
  return hours;
}
