import { sql } from "drizzle-orm";
import { selectRows } from "@/server/db/sets";
import { createReport } from "@/server/log";
import { startServer, type ServerOptions } from "@/server/start";
import { freshStorage } from "./database";
import { OPERATOR_KEY, worldAt } from "./world";

/**
 * The real server in this process, on its own empty database: embedded, or PostgreSQL when
 * TEST_DATABASE_URL is set. Starting takes seconds, so share one per file and give each test a branch.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const { remove, ...storage } = await freshStorage();
  const logged: string[] = [];
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    /** The clock keeps running from the time given. */
    set: (time: string | number) => void (offset = new Date(time).getTime() - Date.now()),
    advance: (ms: number) => void (offset += ms),
  };
  const report = createReport((line) => logged.push(line));
  const settings = {
    ...storage,
    operatorKey: OPERATOR_KEY,
    port: 0,
    now: clock.now,
    report,
    ...options,
  };
  let running = await startServer(settings);
  let up = true;
  const { url } = running;
  const world = worldAt(url);

  async function stop() {
    if (up) await running.close();
    up = false;
  }

  /** Stops, if it is up, and starts again on the same port and data. */
  async function restart() {
    await stop();
    running = await startServer({ ...settings, port: Number(new URL(url).port) });
    up = true;
  }

  return {
    ...world,
    ...storage,
    url,
    clock,
    settings,
    /** The lines that the server has logged. */
    logged,
    /** `context`, `app` and `intake`, which a restart replaces. */
    running: () => running,
    query: (text: string) => selectRows<any>(running.context.database.db, sql.raw(text)),
    stop,
    restart,
    async close() {
      world.closeSockets();
      await stop();
      await remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
