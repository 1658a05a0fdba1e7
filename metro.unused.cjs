// Imports that libraries make for features that we don't use. Metro and the Android tests both
// resolve them to an empty module.
module.exports = [
  // The router's native tabs. They bring a 1 MB font.
  "^expo-symbols(/|$)",
  // Optional for Skia and MMKV, and NativeWind needs them only for `animate-` and `transition`
  // classes. They would be a sixth of the bundle, and start two more JavaScript runtimes.
  "^react-native-(reanimated|worklets)(/|$)",
  // Skia's video support, which calls Reanimated as it loads.
  "^\\./useVideoLoading$",
];
