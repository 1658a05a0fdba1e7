import { sql } from "drizzle-orm";
import { expect, it, onTestFinished, vi } from "vitest";
import { openEmbedded } from "@/server/db/embedded";
import { selectRows } from "@/server/db/sets";
import { freshStorage } from "@/tests/support/database";

it("vacuums, analyses and checkpoints the embedded database every minute", async () => {
  const { dataDir, remove } = await freshStorage(null);
  onTestFinished(remove);
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const report = vi.fn();
  const database = await openEmbedded(dataDir, report);
  onTestFinished(database.close);
  const query = async (text) => (await selectRows<any>(database.db, sql.raw(text)))[0];
  const state = () =>
    query(`select reltuples::int as rows, pg_relation_size(oid)::int as bytes,
      (select (redo_lsn - '0/0')::float8 from pg_control_checkpoint()) as replay_from
      from pg_class where relname = 'churn'`);
  await query("create table churn as select n, 0 as round from generate_series(1, 20000) n");

  const states = [await state()];
  for (let round = 1; round <= 4; round++) {
    await query(`update churn set round = ${round}`);
    vi.advanceTimersByTime(60_000);
    await expect
      .poll(async () => (await state()).replay_from, { timeout: 30_000 })
      .toBeGreaterThan(states.at(-1).replay_from);
    states.push(await state());
  }
  expect(states.map(({ rows }) => rows)).toEqual([-1, 20_000, 20_000, 20_000, 20_000]);
  // Without a vacuum each round would add a whole copy.
  expect(states[4].bytes).toBeLessThan(states[0].bytes * 2.5);
  expect(report).not.toHaveBeenCalled();
});
