import { z } from "zod";
import { tideDaySchema } from "@/tidesSchema";

/** How many days after today a forecast reaches. */
export const FORECAST_DAYS = 7;

const instant = z.iso.datetime();
const reading = z.number().nullable();
const wholeReading = z.int().nullable();

const waveTrainSchema = z.object({ height_m: z.number(), period_s: z.number(), dir_deg: z.int() });

const weatherPointSchema = z.object({
  time: instant,
  temp_c: reading,
  feels_c: reading,
  windchill_c: reading,
  dew_c: reading,
  humidity_pct: wholeReading,
  cloud_pct: wholeReading,
  vis_km: reading,
  /** What fell in the hour before `time`. */
  precip_mm: reading,
  pressure_hpa: reading,
  wind_kph: reading,
  gust_kph: reading,
  wind_deg: wholeReading,
});

const hourlyPointSchema = weatherPointSchema.extend({
  waveSig_m: reading,
  swell_m: reading,
  swellDir_deg: wholeReading,
  swellPeriod_s: reading,
  swells: z.array(waveTrainSchema).max(3),
  windSea: waveTrainSchema.nullable(),
  waterTemp_c: reading,
  aqi: wholeReading,
});

const astroDaySchema = z.object({
  date: z.iso.date(),
  sunrise: instant.nullable(),
  sunset: instant.nullable(),
  moonrise: instant.nullable(),
  moonset: instant.nullable(),
  moonPhase: z.string(),
  illumination_pct: z.int(),
  sunAzRise_deg: reading,
  sunAzSet_deg: reading,
  moonTransitUpper: instant.nullable(),
  moonTransitLower: instant.nullable(),
});

const sourceSchema = z.object({
  status: z.enum(["ok", "not imported", "outside the grid", "no sea node"]),
  model: z.string().nullable(),
  sample: z.boolean(),
  distance_km: reading,
  /** Which model run each stretch of hours is from, in time order, both ends included. */
  runs: z.array(z.object({ run: instant, from: instant, to: instant })),
});

export const sourcesSchema = z.object({
  weather: sourceSchema,
  waves: sourceSchema,
  air: sourceSchema,
});

/** `hourly` and `sea` hold every whole UTC hour of the range, with nulls where nothing is known. */
export const forecastReplySchema = z.object({
  fetchedAt: instant,
  hourly: z.array(hourlyPointSchema),
  sea: z.array(weatherPointSchema),
  tides: z.array(tideDaySchema),
  astro: z.array(astroDaySchema),
  sources: sourcesSchema,
});

export type WaveTrain = z.infer<typeof waveTrainSchema>;
export type WeatherPoint = z.infer<typeof weatherPointSchema>;
export type HourlyPoint = z.infer<typeof hourlyPointSchema>;
export type AstroDay = z.infer<typeof astroDaySchema>;
export type Source = z.infer<typeof sourceSchema>;
export type Sources = z.infer<typeof sourcesSchema>;
export type ForecastReply = z.infer<typeof forecastReplySchema>;

export const UNKNOWN_WEATHER: Omit<WeatherPoint, "time"> = {
  temp_c: null,
  feels_c: null,
  windchill_c: null,
  dew_c: null,
  humidity_pct: null,
  cloud_pct: null,
  vis_km: null,
  precip_mm: null,
  pressure_hpa: null,
  wind_kph: null,
  gust_kph: null,
  wind_deg: null,
};

export const UNKNOWN_HOUR: Omit<HourlyPoint, "time"> = {
  ...UNKNOWN_WEATHER,
  waveSig_m: null,
  swell_m: null,
  swellDir_deg: null,
  swellPeriod_s: null,
  swells: [],
  windSea: null,
  waterTemp_c: null,
  aqi: null,
};
