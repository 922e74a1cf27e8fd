import type { HourlyPoint, WaveTrain } from "@/forecastSchema";
import { wrapDegrees } from "@/geometry";
import { roundTo } from "@/numbers";
import { swellFields } from "@/waves";
import { valueIn, type SampledFrame } from "./frames";
import { SWELLS, type Train } from "./quantities";
import { reading, valueOf, type SupplyAt } from "./readings";
import { blendSwells, blendTrains } from "./swellBlending";

type WaveFields = ReturnType<typeof swellFields> & Pick<HourlyPoint, "waveSig_m" | "windSea">;

const UNKNOWN_SWELL = { swell_m: null, swellDir_deg: null, swellPeriod_s: null, swells: [] };

function trainIn(frame: SampledFrame, train: Train): WaveTrain | null {
  const height_m = valueIn(frame, `${train} height`, "waves");
  const period_s = valueIn(frame, `${train} period`, "waves");
  const dir_deg = valueIn(frame, `${train} direction`, "waves");
  return height_m > 0 && period_s > 0 && !Number.isNaN(dir_deg)
    ? { height_m, period_s, dir_deg }
    : null;
}

function swellsIn(frame: SampledFrame): WaveTrain[] {
  return SWELLS.map((swell) => trainIn(frame, swell)).filter((train) => train !== null);
}

function rounded({ height_m, period_s, dir_deg }: WaveTrain): WaveTrain {
  return {
    height_m: roundTo(height_m, 2),
    period_s: roundTo(period_s, 1),
    dir_deg: wrapDegrees(Math.round(dir_deg)),
  };
}

export function wavesAt(supplyAt: SupplyAt, time: number): WaveFields {
  const supply = supplyAt("waves", time);
  const waveSig_m = reading(valueOf(supply, "wave height", "waves"), 2);
  if (!supply || waveSig_m === null) return { waveSig_m, ...UNKNOWN_SWELL, windSea: null };

  const [nearer, farther] = [...supply.terms].sort((a, b) => b.weight - a.weight);
  let swells = swellsIn(nearer.frame);
  let windSea = trainIn(nearer.frame, "wind sea");
  if (farther) {
    swells = blendSwells(swells, swellsIn(farther.frame), farther.weight);
    const other = trainIn(farther.frame, "wind sea");
    if (windSea && other) windSea = blendTrains(windSea, other, farther.weight);
  }

  // The import stores a height of 0 where the model has swell fields and no swell.
  const swellKnown = swells.length > 0 || valueIn(nearer.frame, "swell 1 height", "waves") === 0;
  return {
    waveSig_m,
    ...(swellKnown ? swellFields(swells.map(rounded)) : UNKNOWN_SWELL),
    windSea: windSea && rounded(windSea),
  };
}
