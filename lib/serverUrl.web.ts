/** The server serves the web build, so it is wherever the page came from. */
export function serverUrl(): string {
  return window.location.origin;
}
