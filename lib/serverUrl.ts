import Constants from "expo-constants";

const DEVELOPMENT_PORT = 4400;

/** Throws if a release was built without an HTTPS address, so no token ever travels in the clear. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "");
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
    return url || `http://${metroHost}:${DEVELOPMENT_PORT}`;
  }
  if (url?.startsWith("https://")) return url;
  throw new Error("This app was built without an HTTPS server address (EXPO_PUBLIC_SERVER_URL).");
}
