import type { Loaded } from "@/forecast/loaded";
import { MISSING_VALUE_REASONS } from "@/forecast/sources";
import type { Source } from "@/forecastSchema";
import type { Summary } from "@/summary/hooks/useSummary";
import type { Measure } from "@/summary/measures";
import type { Reading } from "@/summary/reading";
import { DASH } from "@/text";

interface MeasureResult {
  reading: Reading;
  /** The request that the reading depends on. Absent when it is computed on the device. */
  request?: Loaded<unknown>;
  /** The forecast model that the reading is from. */
  source?: Source;
}

export function evaluateMeasure(measure: Measure, summary: Summary): MeasureResult {
  const reading = measure.getReading(summary);
  if (measure.dataSource === "device") return { reading };
  if (measure.dataSource === "tides") return { reading, request: summary.tides };

  const source = summary.forecast.data?.sources[measure.dataSource];
  const detail =
    source && reading.value === DASH ? MISSING_VALUE_REASONS[source.status] : reading.detail;
  return { reading: { ...reading, detail }, request: summary.forecast, source };
}
