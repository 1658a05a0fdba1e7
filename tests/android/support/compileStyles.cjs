const { execFile } = require("node:child_process");
const { promisify } = require("node:util");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

/** The app's classes as Android styles, made as Metro makes them. */
module.exports = async (rootDir) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css", "-c", "tailwind.config.cjs"],
    { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: "android" } },
  );
  const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
  return JSON.stringify(cssToReactNativeRuntime(stdout, options));
};
