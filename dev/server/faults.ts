import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import type { Switches } from "../switches";

/** Makes the API slow, failing or unreachable, as the switches say. /dev itself always answers. */
export function addFaults(app: FastifyInstance, switches: Switches): void {
  app.addHook("onRequest", async (request, reply) => {
    if (request.url.startsWith("/dev")) return;
    if (switches.delay_ms > 0) await sleep(switches.delay_ms, undefined, { ref: false });

    const call = request.routeOptions.url?.split("/").at(-1);
    if (switches.offline) {
      reply.hijack().raw.destroy();
    } else if (switches.failing === "everything" || switches.failing === call) {
      return reply.code(500).send({ message: "A dev switch is making this call fail." });
    } else if (switches.refuseSuggestions && call === "suggestions") {
      return reply.code(503).send({ message: "A dev switch is refusing suggestions." });
    }
  });
}
