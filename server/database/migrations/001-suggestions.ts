import { sql, type Migration } from "kysely";

export const suggestions: Migration = {
  async up(db) {
    await db.schema
      .createTable("suggestions")
      .addColumn("id", "uuid", (column) => column.primaryKey())
      .addColumn("category", "text", (column) => column.notNull())
      .addColumn("text", "text", (column) => column.notNull())
      .addColumn("created_at", "timestamptz", (column) => column.notNull())
      .addColumn("received_at", "timestamptz", (column) => column.notNull().defaultTo(sql`now()`))
      .execute();
  },
};
