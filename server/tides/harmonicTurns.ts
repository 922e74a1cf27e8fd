// Finds where a sum of tidal constituents turns. The astronomy is the predictor library's. Its own
// search is not used: its times move with the window asked for, and its turns need not alternate.
import { astro, constituents, type HarmonicConstituent } from "@neaps/tide-predictor";
import type { TideTurn } from "@/tidesSchema";
import { DAY, HOUR, MINUTE, type Span } from "@/time";

/** Blocks are counted from the epoch, so the same turn always comes from the same sums. */
const BLOCK = 8 * DAY;
const STEP = 10 * MINUTE;
const STEPS_PER_BLOCK = BLOCK / STEP;
const RADIANS = Math.PI / 180;

/** amplitude × cos(speed × steps into the block + phase) */
interface Wave {
  amplitude: number;
  speed: number;
  phase: number;
}

function wavesOfBlock(harmonics: readonly HarmonicConstituent[], start: number): Wave[] {
  const skyAtStart = astro(new Date(start));
  const skyHalfway = astro(new Date(start + BLOCK / 2));
  return harmonics.map(({ name, amplitude, phase }) => {
    const constituent = constituents[name];
    const nodal = constituent.correction(skyHalfway);
    return {
      amplitude: amplitude * nodal.f,
      speed: constituent.speed * RADIANS * (STEP / HOUR),
      phase: (constituent.value(skyAtStart) + nodal.u - phase) * RADIANS,
    };
  });
}

function heightAt(waves: readonly Wave[], step: number): number {
  let height = 0;
  for (const wave of waves) height += wave.amplitude * Math.cos(wave.speed * step + wave.phase);
  return height;
}

/** The rate of rise at each step. sin(x + d) = 2 cos(d) sin(x) − sin(x − d) saves a sine a step. */
function slopesOfBlock(waves: readonly Wave[]): Float64Array {
  const slopes = new Float64Array(STEPS_PER_BLOCK);
  for (const { amplitude, speed, phase } of waves) {
    const factor = 2 * Math.cos(speed);
    let previous = -amplitude * speed * Math.sin(phase - speed);
    let current = -amplitude * speed * Math.sin(phase);
    for (let step = 0; step < slopes.length; step++) {
      slopes[step] += current;
      const next = factor * current - previous;
      previous = current;
      current = next;
    }
  }
  return slopes;
}

/** Every crest and trough, however slight, in the blocks that cover the span. They alternate. */
export function harmonicTurns(
  harmonics: readonly HarmonicConstituent[],
  meanLevel_m: number,
  span: Span,
): TideTurn[] {
  const turns: TideTurn[] = [];
  let lastSlope = 0;
  for (let start = Math.floor(span.start / BLOCK) * BLOCK; start < span.end; start += BLOCK) {
    const waves = wavesOfBlock(harmonics, start);
    const slopes = slopesOfBlock(waves);
    for (let step = 0; step < slopes.length; step++) {
      const slope = slopes[step];
      if (slope * lastSlope < 0) {
        const turningStep = step - slope / (slope - lastSlope);
        turns.push({
          time: start + turningStep * STEP,
          height_m: meanLevel_m + heightAt(waves, turningStep),
          type: slope < 0 ? "HIGH" : "LOW",
        });
      }
      if (slope !== 0) lastSlope = slope;
    }
  }
  return turns;
}
