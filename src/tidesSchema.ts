import { z } from "zod";

/** The longest range that one call to /tides may ask for. */
export const MAX_TIDE_DAYS = 400;

export const gaugeSchema = z.object({ id: z.string(), name: z.string(), distance_km: z.number() });

const tideEventSchema = z.object({
  stationId: z.string(),
  time: z.iso.datetime(),
  height_m: z.number(),
  type: z.enum(["HIGH", "LOW"]),
});

export const tideDaySchema = z.object({
  date: z.iso.date(),
  events: z.array(tideEventSchema),
  coefficient: z.int().min(20).max(120).nullable(),
});

/** A station with no gauge answers with nulls and no days. */
export const tidesReplySchema = z.object({
  gauge: gaugeSchema.nullable(),
  meanSpringRange_m: z.number().nullable(),
  /** In words, to follow "Heights above". */
  datum: z.string().nullable(),
  attribution: z.string().nullable(),
  before: tideEventSchema.nullable(),
  after: tideEventSchema.nullable(),
  tides: z.array(tideDaySchema),
});

export type Gauge = z.infer<typeof gaugeSchema>;
export type TideEvent = z.infer<typeof tideEventSchema>;
export type TidesReply = z.infer<typeof tidesReplySchema>;

/** A high or low water as calculations hold it, with the time in epoch milliseconds. */
export type TideTurn = Pick<TideEvent, "height_m" | "type"> & { time: number };
