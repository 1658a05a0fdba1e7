// Usage: npm run build:web [-- OUTDIR]
import { cpSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { installIfNeeded, ROOT, runNode } from "./checkout.mjs";
import { addOfflineWorker } from "./offline-worker.mjs";

const [given] = process.argv.slice(2);
const outDir = given ? resolve(process.env.INIT_CWD ?? ".", given) : join(ROOT, "dist", "web");

installIfNeeded();
// Expo empties its output folder and wants it inside the project, so it gets one of its own.
mkdirSync(join(ROOT, "dist"), { recursive: true });
const staging = mkdtempSync(join(ROOT, "dist", ".web-"));
process.on("exit", () => rmSync(staging, { recursive: true, force: true }));
runNode(["node_modules/expo/bin/cli", "export", "--platform", "web", "--output-dir", staging], {
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
});
addOfflineWorker(staging);
if (!given) rmSync(outDir, { recursive: true, force: true });
cpSync(staging, outDir, { recursive: true });
