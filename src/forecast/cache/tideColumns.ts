import { z } from "zod";
import { dayOfMonth } from "@/dateText";
import { lastDateOf, monthOf } from "@/dates";
import { gaugeSchema, type TideEvent, type TidesReply, type TideTurn } from "@/tidesSchema";
import { SECOND } from "@/time";

const tideSourceSchema = z.object({
  gauge: gaugeSchema,
  meanSpringRange_m: z.number(),
  datum: z.string().nullable(),
  attribution: z.string().nullable(),
});

/** One month's turns, with the one before and the one after. */
export const tideColumnsSchema = z
  .object({
    source: tideSourceSchema,
    /** Seconds since the turn before or, for the first, since 1970. */
    steps_s: z.array(z.number()),
    heights_m: z.array(z.number()),
    types: z.string().regex(/^[HL]*$/),
  })
  .refine(
    ({ steps_s, heights_m, types }) =>
      steps_s.length === types.length && heights_m.length === types.length,
  );

export type TideSource = z.infer<typeof tideSourceSchema>;
export type TideColumns = z.infer<typeof tideColumnsSchema>;

function eventsAround({ before, tides, after }: TidesReply, month: string): TideEvent[] | null {
  const days = tides.filter(({ date }) => monthOf(date) === month);
  if (days.length !== dayOfMonth(lastDateOf(month))) return null;
  const earlier = tides.findLast(({ date, events }) => monthOf(date) < month && events.length > 0);
  const later = tides.find(({ date, events }) => monthOf(date) > month && events.length > 0);
  return [
    earlier?.events.at(-1) ?? before,
    ...days.flatMap(({ events }) => events),
    later?.events[0] ?? after,
  ].filter((event) => event !== null);
}

/** Null unless the reply names a gauge and holds every day of the month. */
export function packTideMonth(reply: TidesReply, month: string): TideColumns | null {
  const source = tideSourceSchema.safeParse(reply).data;
  const events = eventsAround(reply, month);
  if (!source || !events) return null;
  const seconds = events.map(({ time }) => Math.round(Date.parse(time) / SECOND));
  return {
    source,
    steps_s: seconds.map((second, index) => second - (seconds[index - 1] ?? 0)),
    heights_m: events.map(({ height_m }) => height_m),
    types: events.map(({ type }) => type[0]).join(""),
  };
}

export function unpackTurns({ steps_s, heights_m, types }: TideColumns): TideTurn[] {
  let time = 0;
  return steps_s.map((step, index) => {
    time += step * SECOND;
    return { time, height_m: heights_m[index], type: types[index] === "H" ? "HIGH" : "LOW" };
  });
}
