import { roundTo } from "@/numbers";
import type { TideTurn } from "@/tidesSchema";
import { contains, DAY, MINUTE, roundToMinute, type Span } from "@/time";
import { gaugeConstants, type GaugeConstants } from "./gauges";
import { harmonicTurns } from "./harmonicTurns";
import { removeStands } from "./stands";

/** A turn is judged by its neighbours, so this many are found beyond each end of a span. */
const CONTEXT_TURNS = 4;
/** Where there is almost no tide, those neighbours can be months away. */
const MARGINS = [2 * DAY, 16 * DAY, 128 * DAY, 1024 * DAY];

/**
 * The mean range of a gauge where two turns close together can only be a double high or low: its
 * tide is semidiurnal, or its overtides are strong. Null elsewhere, since a mixed tide has real
 * turns that are close together.
 */
function getDoubleTideRange({ harmonics }: GaugeConstants): number | null {
  const sumAmplitudes = (...names: string[]): number =>
    harmonics.reduce((sum, { name, amplitude }) => sum + (names.includes(name) ? amplitude : 0), 0);
  const isSemidiurnal = sumAmplitudes("K1", "O1") < 0.25 * sumAmplitudes("M2", "S2");
  const hasStrongOvertides = sumAmplitudes("M4", "MS4") > 0.25 * sumAmplitudes("M2");
  return isSemidiurnal || hasStrongOvertides ? 2 * sumAmplitudes("M2") : null;
}

function withOffsets(turn: TideTurn, offsets: NonNullable<GaugeConstants["offsets"]>): TideTurn {
  const side = turn.type === "HIGH" ? "high" : "low";
  const change = offsets.height[side];
  return {
    time: turn.time + offsets.time[side] * MINUTE,
    height_m: offsets.height.type === "ratio" ? turn.height_m * change : turn.height_m + change,
    type: turn.type,
  };
}

function turnsCovering(gauge: GaugeConstants, span: Span): TideTurn[] {
  const { harmonics, meanLevel_m, offsets } = gauge;
  let turns = removeStands(harmonicTurns(harmonics, meanLevel_m, span), getDoubleTideRange(gauge));
  if (offsets) {
    const shifted = turns.map((turn) => withOffsets(turn, offsets));
    turns = removeStands(shifted, null);
  }
  return turns.map(({ time, height_m, type }) => ({
    time: roundToMinute(time),
    height_m: roundTo(height_m, 2),
    type,
  }));
}

/** As `predictTurns`, with the last turn before the span and the first after it. */
export function predictTurnsAround(gaugeId: string, span: Span): TideTurn[] {
  const gauge = gaugeConstants(gaugeId);
  for (const margin of MARGINS) {
    const turns = turnsCovering(gauge, { start: span.start - margin, end: span.end + margin });
    const first = turns.findIndex(({ time }) => time >= span.start);
    const beyond = turns.findIndex(({ time }) => time >= span.end);
    if (first >= CONTEXT_TURNS && beyond >= 0 && turns.length - beyond >= CONTEXT_TURNS) {
      return turns.slice(first - 1, beyond + 1);
    }
  }
  return [];
}

/**
 * A gauge's high and low waters in a span, alternating, to the minute and the centimetre. The id is
 * the tide database's, such as "noaa/9414290".
 */
export function predictTurns(gaugeId: string, span: Span): TideTurn[] {
  return predictTurnsAround(gaugeId, span).filter(({ time }) => contains(span, time));
}
