import type { Database } from "../database/database";
import type { SuggestionInbox } from "../stores";

/** Keeps what was written and when, and nothing about who sent it. */
export function createInbox(db: Database): SuggestionInbox {
  return {
    async add({ id, category, text, createdAt }) {
      await db
        .insertInto("suggestions")
        .values({ id, category, text, created_at: new Date(createdAt) })
        .onConflict((conflict) => conflict.column("id").doNothing())
        .execute();
    },
  };
}
