import { Kysely, PostgresDialect } from "kysely";
import { Pool } from "pg";
import { SECOND } from "@/time";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT = 3 * SECOND;
const QUERY_TIMEOUT = 5 * SECOND;

/**
 * Connects on first use, and again after the database has been away. `destroy()` closes it.
 * A `queryTimeout` of 0 lets queries take as long as they need.
 */
export function openDatabase(url: string, queryTimeout: number = QUERY_TIMEOUT): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    query_timeout: queryTimeout,
    // Only in pipeline mode does pg close a connection whose query timed out. Otherwise a dead
    // connection returns to the pool, and every later query on it times out too.
    pipeline: true,
    keepAlive: true,
  });
  // A lost connection rejects its query and leaves the pool. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function databaseUrlFrom(environment: Record<string, string | undefined>): string {
  const url = environment.DATABASE_URL?.trim() ?? "";
  // Given anything else, the driver would look up a host of its own choosing.
  if (/^postgres(ql)?:\/\//.test(url)) return url;
  throw new Error("Set DATABASE_URL to PostgreSQL's address, which starts with postgres://");
}
