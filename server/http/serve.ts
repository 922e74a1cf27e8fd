import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { SECOND } from "@/time";
import type { ServerSettings } from "../settings";

const DRAIN_TIMEOUT = 8 * SECOND;

/** Listens until SIGTERM or SIGINT, then lets requests in progress finish. Returns the address. */
export async function serve(app: FastifyInstance, settings: ServerSettings): Promise<string> {
  let draining = false;
  app.addHook("onSend", (_request, reply, payload, done) => {
    // A connection that is kept alive after its last reply would hold up the exit.
    if (draining) reply.header("connection", "close");
    done(null, payload);
  });

  const drain = (): void => {
    draining = true;
    void sleep(DRAIN_TIMEOUT, undefined, { ref: false }).then(() =>
      app.server.closeAllConnections(),
    );
    void app.close();
  };
  process.on("SIGTERM", drain).on("SIGINT", drain);
  return app.listen({ host: settings.host, port: settings.port });
}
