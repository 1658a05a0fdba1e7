// Usage: npm run check:bundles. Exports the phone bundles and holds Android's to its budget.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { installIfNeeded, ROOT, runNode } from "./checkout.mjs";

const ANDROID_BUDGET_BYTES = 4_500_000;

installIfNeeded();
mkdirSync(join(ROOT, "dist"), { recursive: true });
const folder = mkdtempSync(join(ROOT, "dist", ".phone-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));

// With source maps, debug information stays out of the bytecode, as in a release build.
const options = ["-p", "android", "-p", "ios", "--source-maps", "--output-dir", folder];
runNode(["node_modules/expo/bin/cli", "export", ...options], {
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    CI: "1",
  },
});

const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
const bytes = (platform) => statSync(join(folder, fileMetadata[platform].bundle)).size;
const shown = (count) => count.toLocaleString("en-US");

console.log(`Android bytecode: ${shown(bytes("android"))} of ${shown(ANDROID_BUDGET_BYTES)} bytes`);
console.log(`iOS bytecode:     ${shown(bytes("ios"))} bytes`);
if (bytes("android") > ANDROID_BUDGET_BYTES) {
  console.error("The Android bundle is over its budget.");
  process.exit(1);
}
