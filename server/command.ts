// What the operator's commands share.
import { failureReason } from "./http/errors";
import { databaseUrlFrom, openDatabase, type Database } from "./database/database";
import { migrate } from "./database/migrate";

/** Runs `work` on the migrated database of DATABASE_URL, with no time limit. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const db = openDatabase(databaseUrlFrom(process.env), 0);
  try {
    await migrate(db).catch((failure) => {
      throw new Error(`The database of DATABASE_URL cannot be used: ${failureReason(failure)}`);
    });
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
