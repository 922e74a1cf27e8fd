// What the operator's commands share.
import { databaseUrlFrom, type Database } from "./database/database";
import { openMigratedDatabase } from "./database/migrate";

/** Runs `work` on the migrated database of DATABASE_URL, with no time limit. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const db = await openMigratedDatabase(databaseUrlFrom(process.env), 0);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Shows as \u{1b} each character that could steer a terminal or reorder a line. Newlines stay. */
export function harmless(text: string): string {
  return text.replace(
    /(?!\n)[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u{${character.charCodeAt(0).toString(16)}}`,
  );
}
