import { openDatabase } from "../../server/database/database";
import { migrate } from "../../server/database/migrate";
import type { ModelStore, Stores } from "../../server/stores";
import { createInbox } from "../../server/suggestions/inbox";

/** With no database, suggestions are accepted but not kept. */
export async function openDevStores(sample: ModelStore, databaseUrl?: string): Promise<Stores> {
  if (!databaseUrl) {
    return { models: sample, inbox: { add: async () => {} }, close: async () => {} };
  }
  const db = openDatabase(databaseUrl);
  await migrate(db);
  return { models: sample, inbox: createInbox(db), close: () => db.destroy() };
}
