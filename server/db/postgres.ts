import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool, type ClientConfig, type PoolClient } from "pg";
import type { Report } from "@/server/log";
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database, type Db } from "./database";

const CHANNEL = "courier";
const MIGRATION_LOCK = 7_451_202;
const POOL_SIZE = 16;
const RELISTEN_MS = 1000;

// An ack promises a commit on disk, so a database that defaults to asynchronous commit is overruled.
// The idle limit frees the locks of a server process that froze inside a transaction.
const SESSION_SETTINGS = `
  set time zone 'UTC'; set datestyle = iso; set jit = off; set random_page_cost = 1.1;
  set default_transaction_isolation = 'read committed';
  set idle_in_transaction_session_timeout = '30s';
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'`;

async function migrateAlone(config: ClientConfig): Promise<void> {
  const client = new Client(config);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client, DRIZZLE_OPTIONS), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Keeps one listening connection up. Returns the function that ends it. */
function keepListening(
  config: ClientConfig,
  listener: (message: string) => void,
  report: Report,
): () => Promise<void> {
  let client: Client;
  let timer: NodeJS.Timeout | undefined;
  let ended = false;
  const open = (): void => {
    const opened = (client = new Client(config));
    const lost = (error: unknown): void => {
      if (ended || timer || client !== opened) return;
      report("The database's notifications stopped; polling meanwhile", error);
      void opened.end();
      timer = setTimeout(() => {
        timer = undefined;
        open();
      }, RELISTEN_MS);
    };
    opened.on("error", lost).on("notification", ({ payload }) => listener(payload ?? ""));
    opened
      .connect()
      .then(() => opened.query(`listen ${CHANNEL}`))
      .catch(lost);
  };
  open();
  return () => {
    ended = true;
    clearTimeout(timer);
    return client.end();
  };
}

export async function openPostgres(connectionString: string, report: Report): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  await migrateAlone(config);
  const pool = new Pool({
    ...config,
    max: POOL_SIZE,
    query_timeout: 60_000,
    async onConnect(client) {
      // A connection that breaks while it is checked out would otherwise end the process.
      client.on("error", (error) => report("A database connection broke", error));
      await client.query(SESSION_SETTINGS);
    },
  });
  pool.on("error", (error) => report("A database connection broke", error));
  const handles = new WeakMap<PoolClient, Db>();
  let stopListening: (() => Promise<void>) | undefined;

  return {
    kind: "postgres",
    db: drizzle(pool, DRIZZLE_OPTIONS),
    // Drizzle's own transaction leaks its connection when BEGIN fails, which a restart causes.
    async transaction(work) {
      const client = await pool.connect();
      const tx = handles.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      handles.set(client, tx);
      try {
        await client.query("begin");
        const result = await work(tx);
        const { command } = await client.query("commit");
        // PostgreSQL answers a failed transaction's COMMIT with ROLLBACK and no error.
        if (command !== "COMMIT") throw new Error("The transaction was rolled back");
        client.release();
        return result;
      } catch (error) {
        await client.query("rollback").then(
          () => client.release(),
          (broken: Error) => client.release(broken),
        );
        throw error;
      }
    },
    async notify(message) {
      await pool.query("select pg_notify($1, $2)", [CHANNEL, message]);
    },
    listen(listener) {
      stopListening = keepListening(config, listener, report);
    },
    async close() {
      await Promise.all([stopListening?.(), pool.end()]);
    },
  };
}
