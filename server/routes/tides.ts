import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { daysBetween } from "@/dates";
import { MAX_TIDE_DAYS } from "@/tidesSchema";
import { dateParameter, parseInput, requireStation, type StationRoute } from "../http/input";
import type { ReplyCache } from "../http/replyCache";
import { stationTides } from "../tides/stationTides";

const querySchema = z
  .object({ from: dateParameter, to: dateParameter })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: 'Give a date that is not before "from".',
  })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_TIDE_DAYS, {
    path: ["to"],
    error: `Ask for at most ${MAX_TIDE_DAYS} days.`,
  });

export function addTidesRoute(app: FastifyInstance, replyCache: ReplyCache): void {
  app.get<StationRoute>("/stations/:id/tides", async (request, reply) => {
    const station = requireStation(request.params.id);
    const { from, to } = parseInput(querySchema, request.query);
    return replyCache.send(reply, `tides ${station.id} ${from} ${to}`, () =>
      stationTides(station, from, to),
    );
  });
}
