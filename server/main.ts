import { createApp } from "./app";
import { failureReason } from "./http/errors";
import { serve } from "./http/serve";
import { openStores } from "./openStores";
import { readSettings } from "./settings";

try {
  const settings = readSettings(process.env);
  const databaseUrl = process.env.DATABASE_URL?.trim();
  if (!databaseUrl) {
    throw new Error("Set DATABASE_URL to PostgreSQL's address: postgres://USER:PASSWORD@HOST/NAME");
  }

  const { models, inbox, close } = await openStores(databaseUrl);
  const app = await createApp({ models, inbox, now: Date.now, settings, logger: true });
  app.addHook("onClose", close);
  await serve(app, settings);
} catch (failure) {
  console.error(`The server did not start. ${failureReason(failure)}`);
  process.exit(1);
}
