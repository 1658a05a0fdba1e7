// The app's native files under Expo's Android preset. Everything else is tested with Vitest.
const android = require("jest-expo/android/jest-preset");

const EMPTY = "<rootDir>/tests/android/support/empty.cjs";
const unused = require("./metro.unused.cjs").map((pattern) => [pattern, EMPTY]);
const { watchPlugins: _watchPlugins, ...preset } = android;

module.exports = {
  ...preset,
  roots: ["<rootDir>/tests/android"],
  testMatch: ["**/*.test.ts?(x)"],
  testEnvironment: "<rootDir>/tests/android/support/environment.cjs",
  globalSetup: "<rootDir>/tests/android/support/startServer.cjs",
  globalTeardown: "<rootDir>/tests/android/support/stopServer.cjs",
  setupFilesAfterEnv: ["<rootDir>/tests/android/support/setup.ts"],
  // The first test of a run waits for React Native to be compiled.
  testTimeout: 240_000,
  maxWorkers: 2,
  moduleNameMapper: {
    ...Object.fromEntries(unused),
    "\\.css$": EMPTY,
    // As Metro resolves it.
    "^@shopify/react-native-skia$": "@shopify/react-native-skia/src/index.ts",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    ...preset.moduleNameMapper,
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", "(.pnpm|@shopify|nativewind|"),
  ),
};
