import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { addDays, datesFromTo } from "@/dates";
import { FORECAST_DAYS, type ForecastReply } from "@/forecastSchema";
import { astroDay } from "@/sky/astroDay";
import type { Station } from "@/station";
import { calendarDay, dateAt, HOUR, spanOfDates, toIso } from "@/time";
import { fromDatabase } from "../http/errors";
import { dateParameter, parseInput, requireStation, type StationRoute } from "../http/input";
import type { ReplyCache } from "../http/replyCache";
import { createRevisionTracker } from "../http/revisionTracker";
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
  replyCache: ReplyCache,
  models: ModelStore,
  now: () => number,
): void {
  const revisions = createRevisionTracker(models, now);

  async function buildForecast(
    station: Station,
    from: string,
    days: number,
  ): Promise<ForecastReply> {
    // Stamped before the read, so that a slow read of old data cannot pass for a newer forecast.
    const fetchedAt = toIso(revisions.createTimestamp());
    const first = addDays(from, -1);
    const last = addDays(from, days);
    const span = spanOfDates(first, last, station.timezone);
    const { hourly, sea, sources, revision } = await fromDatabase(models.read(station, span));
    revisions.recordRevision(revision);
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
    // The app rejects a reply older than the one it holds. With the hour in the key, an hourly
    // refresh gets a later fetchedAt from whichever server process answers.
    const hour = Math.floor(now() / HOUR);
    const getCacheKey = (): string =>
      `forecast ${revisions.getGeneration()} ${hour} ${station.id} ${from} ${days}`;

    // One query either way: a cache hit checks the revision, and a miss reads it with the data.
    if (replyCache.has(request, getCacheKey())) await fromDatabase(revisions.refreshRevision());
    return replyCache.send(reply, getCacheKey(), () => buildForecast(station, from, days));
  });
}
