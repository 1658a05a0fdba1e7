// Fails if the schema has changed and drizzle/ has no migration for it.
import { readdirSync, readFileSync } from "node:fs";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import * as schema from "../server/db/schema/index.ts";

const latest = readdirSync("drizzle/meta")
  .filter((name) => name.endsWith("_snapshot.json"))
  .sort()
  .at(-1);
const migrated = JSON.parse(readFileSync(`drizzle/meta/${latest}`, "utf8"));
const missing = await generateMigration(
  migrated,
  generateDrizzleJson(schema, migrated.id, undefined, "snake_case"),
);
if (missing.length > 0) {
  console.error(`Run "npm run db:generate". The migrations lack:\n${missing.join("\n")}`);
  process.exit(1);
}
console.log("The migrations match the schema.");
