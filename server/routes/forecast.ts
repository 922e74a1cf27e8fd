import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { addDays, datesFromTo } from "@/dates";
import { FORECAST_DAYS, type ForecastReply } from "@/forecastSchema";
import { astroDay } from "@/sky/astroDay";
import type { Station } from "@/station";
import { calendarDay, dateAt, spanOfDates, toIso } from "@/time";
import { trackEditions } from "../http/editions";
import { fromDatabase } from "../http/errors";
import { dateParameter, parseInput, requireStation, type StationRoute } from "../http/input";
import type { SendCached } from "../http/replyCache";
import type { ModelStore } from "../stores";
import { stationTides } from "../tides/stationTides";

const querySchema = z.object({
  days: z.coerce
    .number({ error: `Give a whole number from 1 to ${FORECAST_DAYS}.` })
    .int()
    .min(1)
    .max(FORECAST_DAYS)
    .default(FORECAST_DAYS),
  from: dateParameter.optional(),
});

export function addForecastRoute(
  app: FastifyInstance,
  sendCached: SendCached,
  models: ModelStore,
  now: () => number,
): void {
  const editions = trackEditions(models, now);

  async function build(station: Station, from: string, days: number): Promise<ForecastReply> {
    // Stamped before the read, so that a slow read of old data cannot pass for a newer forecast.
    const fetchedAt = toIso(editions.stamp());
    const first = addDays(from, -1);
    const last = addDays(from, days);
    const span = spanOfDates(first, last, station.timezone);
    const { hourly, sea, sources } = await fromDatabase(models.read(station, span));
    const { tides } = stationTides(station, first, last);
    const astro = datesFromTo(first, last).map((date) =>
      astroDay(station, calendarDay(date, station.timezone)),
    );
    return { fetchedAt, hourly, sea, tides, astro, sources };
  }

  app.get<StationRoute>("/stations/:id/forecast", async (request, reply) => {
    const station = requireStation(request.params.id);
    const today = dateAt(now(), station.timezone);
    const { days, from = today } = parseInput(querySchema, request.query);
    const edition = await fromDatabase(editions.current());
    // With today in the key, no reply carries a time from an earlier day.
    const key = `forecast ${edition} ${station.id} ${today} ${from} ${days}`;
    return sendCached(reply, key, () => build(station, from, days));
  });
}
