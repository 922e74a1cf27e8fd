import { sql, type Migration } from "kysely";

export const models: Migration = {
  async up(db) {
    await db.schema
      .createTable("model_batches")
      .addColumn("id", "integer", (column) => column.primaryKey().generatedAlwaysAsIdentity())
      .addColumn("kind", "text", (column) => column.notNull())
      .addColumn("model", "text", (column) => column.notNull())
      .addColumn("run", "timestamptz", (column) => column.notNull())
      .addColumn("sampling", "text", (column) => column.notNull())
      .addColumn("digest", "text", (column) => column.notNull())
      .addColumn("frames", "bytea", (column) => column.notNull())
      .execute();

    await db.schema
      .createTable("model_series")
      .addColumn("station_id", sql`text collate "C"`, (column) => column.notNull())
      // No foreign key: only the import writes here, and a check for each row doubles its time.
      .addColumn("batch_id", "integer", (column) => column.notNull())
      .addColumn("distance_km", "real")
      .addColumn("keep_from", "timestamptz", (column) => column.notNull())
      .addColumn("first_frame", "integer", (column) => column.notNull())
      .addColumn("frame_count", "integer", (column) => column.notNull())
      .addColumn("samples", "bytea", (column) => column.notNull())
      .addPrimaryKeyConstraint("model_series_pkey", ["station_id", "batch_id"])
      .execute();

    // Packed numbers barely compress, and PostgreSQL can slice them only if it has not tried.
    await sql`alter table model_batches alter frames set storage external`.execute(db);
    await sql`alter table model_series alter samples set storage external`.execute(db);
  },
};
