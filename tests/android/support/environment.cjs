const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds real Skia (as WebAssembly), and Node's network and timers, which the preset replaces. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
    this.global.host = { fetch, setTimeout, clearTimeout, setInterval };
  }
};
