import { reportError } from "./report";

/** Browsers allow a service worker only on HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker.register("/offline.js").catch(reportError);
}
