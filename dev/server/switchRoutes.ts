import type { FastifyInstance } from "fastify";
import { parseInput } from "../../server/http/input";
import { SWITCHES_PATH, switchesSchema, type Switches } from "../switches";
import { switchesPage } from "./switchesPage";

const changeSchema = switchesSchema.partial().strict();

export function addSwitchRoutes(app: FastifyInstance, switches: Switches): void {
  // The page's script is inline, which the API's security headers would forbid.
  app.get("/dev", { helmet: false }, async (_request, reply) =>
    reply.type("text/html; charset=utf-8").send(switchesPage(switches)),
  );

  app.route({
    method: ["GET", "PATCH", "OPTIONS"],
    url: SWITCHES_PATH,
    config: { cors: { methods: ["GET", "PATCH"] } },
    handler: async (request, reply) => {
      if (request.method === "PATCH") {
        Object.assign(switches, parseInput(changeSchema, request.body));
      }
      return reply.header("cache-control", "no-store").send(switches);
    },
  });
}
