import { durationText } from "@/dateText";
import type { Format } from "@/settings/hooks/useFormat";
import { comingTurns, heightAt } from "@/tides/curve";
import { turnName } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";

// The cosine curve can be over half a metre off between turns, hence "about".
function describeWater(
  turns: readonly TideTurn[],
  time: number,
  format: Format,
): { next: TideTurn; motion: string; level: string } | null {
  const [next] = comingTurns(turns, time);
  const height = heightAt(turns, time);
  if (height === null) return null;
  const flow = next.type === "HIGH" ? "Rising" : "Falling";
  const motion = next.time === time ? `${turnName(next)} water` : flow;
  return { next, motion, level: `about ${format.height.text(height)}` };
}

/** "Falling for 1 h 41 min more, about 1.7 m". */
export function waterNowText(
  turns: readonly TideTurn[],
  now: number,
  format: Format,
): string | null {
  const water = describeWater(turns, now, format);
  if (!water) return null;
  const wait = water.next.time - now;
  return `${water.motion} ${wait > 0 ? `for ${durationText(wait)} more` : "now"}, ${water.level}`;
}

/** "Falling at midday, about 1.7 m", where `when` is "midday". */
export function waterThenText(
  turns: readonly TideTurn[],
  time: number,
  when: string,
  format: Format,
): string | null {
  const water = describeWater(turns, time, format);
  return water && `${water.motion} at ${when}, ${water.level}`;
}
