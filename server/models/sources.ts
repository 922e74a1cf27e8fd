import type { Source } from "@/forecastSchema";
import { roundTo } from "@/numbers";
import { HOUR, toIso } from "@/time";
import { quantitiesOf, type Kind } from "./quantities";
import type { SampledSeries, SupplyAt } from "./readings";
import { newestFirst } from "./timeline";

interface Stretch {
  series: SampledSeries;
  from: number;
  to: number;
}

/** An hour whose fields are from several runs counts for the first quantity's: in weather, the wind. */
export function stretchesOf(kind: Kind, supplyAt: SupplyAt, times: readonly number[]): Stretch[] {
  const quantities = quantitiesOf(kind);
  const stretches: Stretch[] = [];
  for (const time of times) {
    const quantity = quantities.find((name) => supplyAt(name, time));
    const series = quantity && supplyAt(quantity, time)?.series;
    if (!series) continue;
    const last = stretches.at(-1);
    if (last?.series === series && last.to === time - HOUR) last.to = time;
    else stretches.push({ series, from: time, to: time });
  }
  return stretches;
}

/** For a station with nothing stored of a kind, which other stations may have. */
export function absentSource(importedElsewhere: boolean): Source {
  const status = importedElsewhere ? "outside the grid" : "not imported";
  return { status, model: null, sample: false, distance_km: null, runs: [] };
}

export function storedSource(
  stored: readonly SampledSeries[],
  stretches: readonly Stretch[],
): Source {
  const served = stretches.map((stretch) => stretch.series);
  const [{ model, distance_km }] = newestFirst(served.length > 0 ? served : stored);
  return {
    status: distance_km === null ? "no sea node" : "ok",
    model,
    sample: false,
    distance_km: distance_km === null ? null : roundTo(distance_km, 1),
    runs: stretches.map(({ series, from, to }) => ({
      run: toIso(series.run.getTime()),
      from: toIso(from),
      to: toIso(to),
    })),
  };
}
