import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";

const ROOT = join(import.meta.dirname, "../..");

it.each(["", "http://courier.example.com"])(
  "refuses to bundle a release for the address %j",
  (address) => {
    const folder = mkdtempSync(join(tmpdir(), "courier-release-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    // The command that Gradle and Xcode run.
    const options = ["--platform", "android", "--dev", "false", "--entry-file", "index.ts"];
    const output = ["--bundle-output", join(folder, "index.bundle")];
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };

    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      ["node_modules/expo/bin/cli", "export:embed", ...options, ...output],
      { cwd: ROOT, env: { ...env, EXPO_PUBLIC_SERVER_URL: address }, encoding: "utf8" },
    );

    expect(stdout + stderr).toContain("A release build needs EXPO_PUBLIC_SERVER_URL");
    expect(status).not.toBe(0);
  },
  120_000,
);
