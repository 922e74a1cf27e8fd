import type { TideTurn } from "@/tidesSchema";
import { contains, HOUR, MINUTE, spanAround, type Span } from "@/time";

const SAMPLE_STEP = 15 * MINUTE;

export interface CurvePoint {
  time: number;
  height_m: number;
}

export function turnsIn(turns: readonly TideTurn[], span: Span): TideTurn[] {
  return turns.filter((turn) => contains(span, turn.time));
}

/** The next two turns. A turn in this very minute still counts. */
export function comingTurns(turns: readonly TideTurn[], time: number): TideTurn[] {
  return turns.filter((turn) => turn.time >= time).slice(0, 2);
}

/** Cosine interpolation between the turns either side, or null without both. */
export function heightAt(turns: readonly TideTurn[], time: number): number | null {
  const next = turns.findIndex((turn, at) => at > 0 && turn.time >= time);
  if (next < 0 || time < turns[0].time) return null;
  const from = turns[next - 1];
  const to = turns[next];
  const fraction = (time - from.time) / (to.time - from.time);
  return from.height_m + ((to.height_m - from.height_m) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

/** Points to draw from one end of the span to the other, passing through each turn. */
export function tideCurve(turns: readonly TideTurn[], span: Span): CurvePoint[] {
  const times = [span.end, ...turnsIn(turns, span).map((turn) => turn.time)];
  for (let time = span.start; time < span.end; time += SAMPLE_STEP) times.push(time);
  return times
    .sort((a, b) => a - b)
    .flatMap((time) => {
      const height_m = heightAt(turns, time);
      return height_m === null ? [] : { time, height_m };
    });
}

export function fishingWindow(turn: TideTurn): Span {
  return spanAround(turn.time, HOUR);
}
