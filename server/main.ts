import { createApp } from "./app";
import { databaseUrlFrom } from "./database/database";
import { failureReason } from "./http/errors";
import { serve } from "./http/serve";
import { openStores } from "./openStores";
import { readSettings } from "./settings";

try {
  const settings = readSettings(process.env);
  const { models, inbox, close } = await openStores(databaseUrlFrom(process.env));
  const app = await createApp({ models, inbox, now: Date.now, settings, logger: true });
  app.addHook("onClose", close);
  await serve(app, settings);
} catch (failure) {
  console.error(`The server did not start. ${failureReason(failure)}`);
  process.exit(1);
}
