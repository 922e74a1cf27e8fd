import { databaseUrlFrom } from "../../server/database/database";
import { failureReason } from "../../server/http/errors";
import { serve } from "../../server/http/serve";
import { readSettings } from "../../server/settings";
import { createDevServer } from "./createDevServer";

try {
  const databaseUrl = process.env.DATABASE_URL && databaseUrlFrom(process.env);
  const { app } = await createDevServer({ databaseUrl });
  const address = await serve(app, readSettings(process.env));
  console.log(
    databaseUrl
      ? "Using the database at DATABASE_URL. Weather is sample data until model files are imported."
      : "DATABASE_URL is not set, so stand-ins give sample weather and take suggestions. Tides are real.",
  );
  console.log(`API at ${address}, switches at ${address}/dev`);
} catch (failure) {
  console.error(`The dev server did not start. ${failureReason(failure)}`);
  process.exit(1);
}
