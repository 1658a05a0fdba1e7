export { expect, test } from "./fixtures";
export { expectAccessible, inspect, screenshots, useLargeText } from "./looks";
export * from "./steps";
