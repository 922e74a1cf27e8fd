import { openMigratedDatabase } from "./database/migrate";
import { createModelStore } from "./models/modelStore";
import type { Stores } from "./stores";
import { createInbox } from "./suggestions/inbox";

/** Connects to PostgreSQL and applies pending migrations. */
export async function openStores(databaseUrl: string): Promise<Stores> {
  const db = await openMigratedDatabase(databaseUrl);
  return { models: createModelStore(db), inbox: createInbox(db), close: () => db.destroy() };
}
