import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { createDevServer } from "../server/createDevServer";
import type { Switches } from "../switches";

const API_PATH = /^\/(stations\/|suggestions$|health$|dev\b)/;

export interface ServedApp {
  url: string;
  switches: Switches;
  stop(): Promise<void>;
}

/** Serves dev/dist and the dev server from one free port. */
export async function serveApp(databaseUrl?: string): Promise<ServedApp> {
  const { app, switches } = await createDevServer({ databaseUrl });
  await app.ready();
  const servePage = sirv(path.join(import.meta.dirname, "../dist"), {
    single: true,
    dotfiles: true,
  });
  const server = createServer((request, response) =>
    API_PATH.test(request.url ?? "")
      ? app.routing(request, response)
      : servePage(request, response),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    switches,
    async stop() {
      server.close().closeAllConnections();
      await app.close();
    },
  };
}
