import { Migrator, type Migration } from "kysely";
import { failureReason } from "../http/errors";
import { openDatabase, type Database } from "./database";
import { suggestions } from "./migrations/001-suggestions";
import { models } from "./migrations/002-models";

const MIGRATIONS: Record<string, Migration> = {
  "001-suggestions": suggestions,
  "002-models": models,
};

/** Applies pending migrations. Several processes may call it at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** As `openDatabase`, but connects at once and applies pending migrations. */
export async function openMigratedDatabase(url: string, queryTimeout?: number): Promise<Database> {
  const db = openDatabase(url, queryTimeout);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw new Error(
      `Could not open the database at DATABASE_URL: ${failureReason(error)}. Check its user, ` +
        "password, host, port and database name, and percent-encode any # / ? in the password.",
    );
  }
}
