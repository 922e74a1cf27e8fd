import { sql } from "kysely";
import { createThrowawayDatabase } from "../../../dev/throwawayDatabase";
import { openMigratedDatabase } from "../../../server/database/migrate";

/** An empty, migrated database. `close` drops it. */
export async function openTestDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const db = await openMigratedDatabase(url, 0);
  return { db, url, close: () => db.destroy().then(drop) };
}

/** Whether any session of the database is waiting for a lock. */
export async function hasBlockedSession(db) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length > 0;
}
