import type { FastifyInstance } from "fastify";
import { createApp } from "../../server/app";
import { readSettings } from "../../server/settings";
import { switchedTime, SWITCHES_OFF, type Switches } from "../switches";
import { openDevStores } from "./devStores";
import { addFaults } from "./faults";
import { createSampleModels } from "./sample/sampleModels";
import { addSwitchRoutes } from "./switchRoutes";

export interface DevServer {
  /** Not yet listening. Closing it also closes its database. */
  app: FastifyInstance;
  /** Live: a change applies from the next request. */
  switches: Switches;
}

/** The real API, with sample weather and the switches handed in. */
export async function createDevServer(options: { databaseUrl?: string } = {}): Promise<DevServer> {
  const switches = { ...SWITCHES_OFF };
  const now = (): number => switchedTime(switches);
  const sample = createSampleModels({ now, switches });
  const { models, inbox, close } = await openDevStores(sample, options.databaseUrl);

  const app = await createApp({
    models,
    inbox,
    now,
    settings: readSettings({ RATE_LIMIT_PER_MINUTE: "1000000000" }),
    logger: { level: "error" },
  });
  addFaults(app, switches);
  addSwitchRoutes(app, switches);
  // Stopping should not wait for a request that the delay switch is holding.
  app.addHook("preClose", async () => app.server.closeAllConnections());
  app.addHook("onClose", close);
  return { app, switches };
}
