/** For failures that no screen can show. They go to the device's log. */
export function reportError(error: unknown): void {
  console.error(error);
}
