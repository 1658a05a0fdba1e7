import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

function chromiumPath(): string {
  const folders: string[] = (process.env.PATH ?? "").split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .flatMap((name) => folders.map((folder) => join(folder, name)))
      .find((path) => existsSync(path));
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

export default defineConfig({
  testDir: "tests/browser",
  outputDir: process.env.COURIER_TEST_RESULTS ?? "test-results",
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    // Far from India, so that nothing can lean on the phone's time zone.
    timezoneId: "America/Los_Angeles",
    permissions: ["geolocation"],
    geolocation: { latitude: 12.9787, longitude: 77.6451, accuracy: 10 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
