// A stand is a pause or a slight dip within one rise or fall. Tide tables leave it out.
import type { TideTurn } from "@/tidesSchema";
import { HOUR, MINUTE } from "@/time";

/** Heights are served to the centimetre, so a smaller step would show no change. */
const LEAST_STEP_M = 0.01;
const DOUBLE_TIDE_GAP = 3 * HOUR;
/** Up an estuary the whole flood can take under three hours. It is a tide, and must stay. */
const DOUBLE_TIDE_SHARE = 1 / 3;

/** Negative when a gauge's offsets leave a high below the low beside it. */
function stepBetween(from: TideTurn, to: TideTurn): number {
  return to.type === "HIGH" ? to.height_m - from.height_m : from.height_m - to.height_m;
}

function isStand([before, first, second, after]: TideTurn[], doubleTides: boolean): boolean {
  const gap = second.time - first.time;
  if (gap < MINUTE) return true;

  const step = stepBetween(first, second);
  const stepIn = stepBetween(before, first);
  const stepOut = stepBetween(second, after);
  // Only the smallest of three steps may go, which keeps the higher high and the lower low.
  if (step > Math.min(stepIn, stepOut)) return false;
  if (step < LEAST_STEP_M) return true;
  return (
    doubleTides && gap < DOUBLE_TIDE_GAP && step < DOUBLE_TIDE_SHARE * Math.max(stepIn, stepOut)
  );
}

/** Drops turns in pairs, so the rest still alternate. The first and last turn cannot be judged. */
export function withoutStands(turns: readonly TideTurn[], doubleTides: boolean): TideTurn[] {
  const kept: TideTurn[] = [];
  for (const turn of turns) {
    kept.push(turn);
    while (kept.length >= 4 && isStand(kept.slice(-4), doubleTides)) kept.splice(-3, 2);
  }
  return kept;
}
