import { z } from "zod";
import type { Forecast } from "@/forecast/hours";
import {
  sourcesSchema,
  UNKNOWN_WEATHER,
  type ForecastReply,
  type WaveTrain,
} from "@/forecastSchema";
import { HOUR } from "@/time";

const WEATHER_FIELDS = Object.keys(UNKNOWN_WEATHER) as (keyof typeof UNKNOWN_WEATHER)[];
const HOURLY_FIELDS = [
  ...WEATHER_FIELDS,
  "waveSig_m",
  "swell_m",
  "swellDir_deg",
  "swellPeriod_s",
  "waterTemp_c",
  "aqi",
] as const;

// A station opens only after this check, and z.array is slow over thousands of values.
const columnSchema = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || typeof value === "number"),
);
const trainSchema = z.tuple([z.number(), z.number(), z.number()]);

export const forecastColumnsSchema = z
  .object({
    fetchedAt: z.number(),
    firstHour: z.number(),
    hourly: z.record(z.enum(HOURLY_FIELDS), columnSchema),
    swells: z.array(z.array(trainSchema)),
    windSea: z.array(trainSchema.nullable()),
    sea: z.record(z.enum(WEATHER_FIELDS), columnSchema),
    sources: sourcesSchema,
  })
  .refine(({ hourly, swells, windSea, sea }) =>
    [...Object.values(hourly), ...Object.values(sea), windSea].every(
      (column) => column.length === swells.length,
    ),
  );

export type ForecastColumns = z.infer<typeof forecastColumnsSchema>;
type PackedTrain = z.infer<typeof trainSchema>;

function byField<Field extends string, Value>(
  fields: readonly Field[],
  valueOf: (field: Field) => Value,
): Record<Field, Value> {
  const values = {} as Record<Field, Value>;
  for (const field of fields) values[field] = valueOf(field);
  return values;
}

const packTrain = (train: WaveTrain): PackedTrain => [
  train.height_m,
  train.period_s,
  train.dir_deg,
];
const unpackTrain = ([height_m, period_s, dir_deg]: PackedTrain): WaveTrain => ({
  height_m,
  period_s,
  dir_deg,
});

function runsHourByHour({ hourly, sea }: ForecastReply): boolean {
  if (hourly.length === 0 || sea.length !== hourly.length) return false;
  const first = Date.parse(hourly[0].time);
  return hourly.every(
    ({ time }, row) => Date.parse(time) === first + row * HOUR && sea[row].time === time,
  );
}

/** Null when hours are missing, since a value's place in its column is what gives its time. */
export function packForecast(reply: ForecastReply): ForecastColumns | null {
  if (!runsHourByHour(reply)) return null;
  const { hourly, sea, sources } = reply;
  return {
    fetchedAt: Date.parse(reply.fetchedAt),
    firstHour: Date.parse(hourly[0].time),
    hourly: byField(HOURLY_FIELDS, (field) => hourly.map((hour) => hour[field])),
    swells: hourly.map(({ swells }) => swells.map(packTrain)),
    windSea: hourly.map(({ windSea }) => windSea && packTrain(windSea)),
    sea: byField(WEATHER_FIELDS, (field) => sea.map((hour) => hour[field])),
    sources,
  };
}

export function unpackForecast(columns: ForecastColumns): Forecast {
  const { firstHour, hourly, swells, windSea, sea, sources } = columns;
  return {
    hourly: windSea.map((train, row) => ({
      ...byField(HOURLY_FIELDS, (field) => hourly[field][row]),
      time: firstHour + row * HOUR,
      swells: swells[row].map(unpackTrain),
      windSea: train && unpackTrain(train),
    })),
    sea: windSea.map((_, row) => ({
      ...byField(WEATHER_FIELDS, (field) => sea[field][row]),
      time: firstHour + row * HOUR,
    })),
    sources,
  };
}
