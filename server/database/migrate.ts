import { Migrator, type Migration } from "kysely";
import type { Database } from "./database";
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
