import { join } from "node:path";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { PACKAGE_ROOT } from "@/server/util/paths";

/** Runs queries, inside a transaction or outside one, on either database. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, "transaction">;

export interface Database {
  kind: "embedded" | "postgres";
  /** Never use this inside `transaction`: the embedded database has one connection and would hang. */
  db: Db;
  /** Resolves only once the commit is on disk. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Reaches the other server processes. Best effort: whatever listens must also poll. */
  notify(message: string): Promise<void>;
  listen(listener: (message: string) => void): void;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
export const MIGRATIONS = { migrationsFolder: join(PACKAGE_ROOT, "drizzle") };
