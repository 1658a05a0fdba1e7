// What the scripts share. Plain JavaScript with no imports from packages: it runs before any install.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");

/** Runs a Node script to its end and exits if it fails. Its output goes to stderr. */
export function runNode(args, options = {}) {
  const { status, error } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    stdio: ["ignore", process.stderr, process.stderr],
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the npm that started this script, which needs no shell on any platform. */
export function runNpm(args, options) {
  if (!process.env.npm_execpath) throw new Error("Start this script with `npm run`.");
  runNode([process.env.npm_execpath, ...args], options);
}

/** npm links `.bin` last, so an interrupted install counts as none. */
export function installIfNeeded() {
  if (existsSync(join(ROOT, "node_modules", ".bin"))) return;
  console.error("Installing packages. This happens once and takes a few minutes.");
  // npm hands its own flags down to scripts, and these three would leave nothing to build with.
  const overruled = ["--include=dev", "--global=false", "--dry-run=false"];
  runNpm(["ci", ...overruled, "--no-audit", "--no-fund"]);
}
