import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { Client } from "pg";
import manifest from "../../package.json" with { type: "json" };

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, query: string, values?: unknown[]) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(query, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creating an embedded database takes seconds, so tests copy a blank, unmigrated one. */
async function blankDatabase() {
  const cache = join(import.meta.dirname, "../../node_modules/.cache");
  const folder = join(cache, `blank-pglite-${manifest.dependencies["@electric-sql/pglite"]}`);
  if (existsSync(folder)) return folder;
  const draft = `${folder}-${randomUUID()}`;
  mkdirSync(cache, { recursive: true });
  await (await PGlite.create(draft)).close();
  try {
    renameSync(draft, folder);
  } catch (error) {
    // Another test file may have got there first.
    if (!existsSync(folder)) throw error;
    rmSync(draft, { recursive: true });
  }
  return folder;
}

/** An empty data folder, and an empty PostgreSQL database too when `adminUrl` is given. */
export async function freshStorage(adminUrl: string | null | undefined = POSTGRES_URL) {
  const dataDir = mkdtempSync(join(tmpdir(), "courier-test-"));
  const name = `courier_test_${randomUUID().replaceAll("-", "")}`;
  let databaseUrl: string | undefined;
  if (adminUrl) {
    await runSql(adminUrl, `create database ${name}`);
    const url = new URL(adminUrl);
    url.pathname = name;
    databaseUrl = url.href;
  } else {
    cpSync(await blankDatabase(), join(dataDir, "database"), { recursive: true });
  }
  async function remove() {
    rmSync(dataDir, { recursive: true, force: true });
    if (adminUrl) await runSql(adminUrl, `drop database ${name} with (force)`);
  }
  return { dataDir, databaseUrl, remove };
}
