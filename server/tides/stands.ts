// A stand is a pause or a slight dip within one rise or fall. Tide tables leave it out.
import type { TideTurn } from "@/tidesSchema";
import { HOUR, MINUTE } from "@/time";

/** Heights are served to the centimetre, so a smaller step would show no change. */
const MIN_STEP_M = 0.01;
const MAX_STAND_DURATION = 3 * HOUR;
/** Up an estuary the whole flood can take under three hours. It is a tide, and must stay. */
const MAX_STAND_FRACTION = 1 / 3;

/** Negative when a gauge's offsets leave a high below the low beside it. */
function getStep(from: TideTurn, to: TideTurn): number {
  return to.type === "HIGH" ? to.height_m - from.height_m : from.height_m - to.height_m;
}

function isStand([before, first, second, after]: TideTurn[], meanRange_m: number | null): boolean {
  const duration = second.time - first.time;
  if (duration < MINUTE) return true;

  const step = getStep(first, second);
  const stepIn = getStep(before, first);
  const stepOut = getStep(second, after);
  // Only the smallest of three steps may go, which keeps the higher high and the lower low.
  if (step > Math.min(stepIn, stepOut)) return false;
  if (step < MIN_STEP_M) return true;
  if (meanRange_m === null || duration >= MAX_STAND_DURATION) return false;
  return step < MAX_STAND_FRACTION * Math.max(stepIn, stepOut, meanRange_m);
}

/**
 * Removes turns in pairs, so the rest still alternate. The first and last turn are always kept.
 * `meanRange_m` is the gauge's mean range if its double highs and lows are to be merged. With null,
 * only pairs that are under a minute or a centimetre apart are removed.
 */
export function removeStands(turns: readonly TideTurn[], meanRange_m: number | null): TideTurn[] {
  const kept: TideTurn[] = [];
  for (const turn of turns) {
    kept.push(turn);
    while (kept.length >= 4 && isStand(kept.slice(-4), meanRange_m)) kept.splice(-3, 2);
  }
  return kept;
}
