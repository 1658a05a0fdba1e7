import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["tests/**/*.test.ts"],
    exclude: ["tests/android/**", "tests/browser/**"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
