// Builds stored model series in memory, to test hourly values without GRIB files or a database.
import { HOUR } from "@/time";
import { toSample, withSamples } from "../../../server/models/frames";
import { layoutOf } from "../../../server/models/quantities";
import { stationForecast } from "../../../server/models/stationForecast";

const START_TIME = Date.parse("2027-01-07T00:00:00Z");

/** `values` follow the order of the quantity's parts. Omitted ones are unknown. */
export const createInstant = (step, quantity, ...values) => ({
  quantity,
  start: step,
  end: step,
  values,
});

export const createWindow = (start, end, quantity, value) => ({
  quantity,
  start,
  end,
  values: [value],
});

/** A run that starts `runHour` hours after 2027-01-07T00:00Z. */
export function createRun(frames, runHour = 0) {
  const samples = frames.flatMap(({ quantity, values }) => {
    const { points, scales } = layoutOf(quantity);
    return points.flatMap(() => scales.map((scale, index) => toSample(values[index], scale)));
  });
  return {
    batch_id: 1,
    kind: layoutOf(frames[0].quantity).kind,
    model: "Test",
    run: new Date(START_TIME + runHour * HOUR),
    sampling: "",
    keep_from: new Date(START_TIME),
    distance_km: 5,
    frames: withSamples(frames, Buffer.from(Uint16Array.from(samples).buffer)),
  };
}

export function buildForecast(runs, hourCount) {
  return stationForecast(runs, [], { start: START_TIME, end: START_TIME + hourCount * HOUR });
}

export function buildSeries(fieldName, runs, hourCount) {
  return buildForecast(runs, hourCount).hourly.map((hour) => hour[fieldName]);
}
