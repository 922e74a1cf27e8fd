import type { Source } from "@/forecastSchema";
import { HOUR, wholeHoursIn, type Span } from "@/time";
import type { ModelForecast } from "../stores";
import { groupBy } from "./groupBy";
import type { Kind } from "./quantities";
import type { SampledSeries, SupplyAt } from "./readings";
import { absentSource, storedSource, stretchesOf } from "./sources";
import { timelineOf } from "./timeline";
import { wavesAt } from "./waveHours";
import { airQualityOver, waterTemperatureAt, weatherAt } from "./weatherHours";

/** `stored` is all that one station has; `importedKinds` are those that any station has. */
export function stationForecast(
  stored: readonly SampledSeries[],
  importedKinds: readonly Kind[],
  span: Span,
): Omit<ModelForecast, "revision"> {
  const byKind = groupBy(stored, (series) => series.kind);
  const timeline = new Map(byKind.flatMap((ofKind) => [...timelineOf(ofKind)]));
  const supplyAt: SupplyAt = (quantity, time) => timeline.get(quantity)?.get(time / HOUR);
  const times = wholeHoursIn(span);
  const airQuality = airQualityOver(supplyAt, span);

  function source(kind: Kind): Source {
    const ofKind = byKind.find(([series]) => series.kind === kind);
    if (!ofKind) return absentSource(importedKinds.includes(kind));
    return storedSource(ofKind, stretchesOf(kind, supplyAt, times));
  }

  return {
    hourly: times.map((time, index) =>
      Object.assign(weatherAt(supplyAt, time, "coast"), wavesAt(supplyAt, time), {
        waterTemp_c: waterTemperatureAt(supplyAt, time),
        aqi: airQuality[index],
      }),
    ),
    sea: times.map((time) => weatherAt(supplyAt, time, "sea")),
    sources: { weather: source("weather"), waves: source("waves"), air: source("air") },
  };
}
