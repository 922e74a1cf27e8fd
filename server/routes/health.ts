import type { FastifyInstance } from "fastify";
import { roundTo } from "@/numbers";
import { HOUR, toIso } from "@/time";
import type { ModelStore } from "../stores";

/** Answers 200 with the database down too, since tides are still being served. */
export function addHealthRoute(app: FastifyInstance, models: ModelStore, now: () => number): void {
  app.get("/health", async (_request, reply) => {
    const runs = await models.newestRuns().catch(() => null);
    return reply.header("cache-control", "no-store").send({
      database: runs ? "up" : "down",
      models: (runs ?? []).map(({ kind, model, run }) => ({
        kind,
        model,
        run: toIso(run),
        age_hours: roundTo((now() - run) / HOUR, 1),
      })),
    });
  });
}
