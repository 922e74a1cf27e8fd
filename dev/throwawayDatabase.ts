import { randomUUID } from "node:crypto";
import { sql, type RawBuilder } from "kysely";
import { openDatabase } from "../server/database/database";

const LOCAL_SERVER = "postgres://foreshore:foreshore@127.0.0.1:5432/postgres";

export interface ThrowawayDatabase {
  url: string;
  /** Also closes any connection that is still open. */
  drop(): Promise<void>;
}

async function runOn(serverUrl: string, statement: RawBuilder<unknown>): Promise<void> {
  const db = openDatabase(serverUrl, 0);
  try {
    await statement.execute(db);
  } finally {
    await db.destroy();
  }
}

/** An empty, unmigrated database on the PostgreSQL server of TEST_DATABASE_URL. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL || LOCAL_SERVER;
  const name = `foreshore_test_${randomUUID().replaceAll("-", "")}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  try {
    await runOn(serverUrl, sql`create database ${sql.id(name)}`);
  } catch (cause) {
    throw new Error(
      `Could not create a test database on PostgreSQL at ${url.host}. Start it, or set ` +
        "TEST_DATABASE_URL to a server whose user may create databases.",
      { cause },
    );
  }
  return {
    url: url.href,
    drop: () => runOn(serverUrl, sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}
