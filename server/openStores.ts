import { openDatabase } from "./database/database";
import { migrate } from "./database/migrate";
import { failureReason } from "./http/errors";
import { createModelStore } from "./models/modelStore";
import type { Stores } from "./stores";
import { createInbox } from "./suggestions/inbox";

/** Connects to PostgreSQL and applies pending migrations. */
export async function openStores(databaseUrl: string): Promise<Stores> {
  const db = openDatabase(databaseUrl);
  try {
    await migrate(db);
  } catch (cause) {
    await db.destroy();
    throw new Error(`Could not open the database at DATABASE_URL: ${failureReason(cause)}`);
  }
  return { models: createModelStore(db), inbox: createInbox(db), close: () => db.destroy() };
}
