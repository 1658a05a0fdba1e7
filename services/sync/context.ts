import { ApiError, type Api } from "@/services/api";
import type { Clock } from "./types";

/** What every part of the engine is given. */
export interface SyncContext {
  api: Api;
  clock: Clock;
  /** Between `start` and `stop`. Outside it nothing sends or waits unless it is drained. */
  isRunning(): boolean;
  /** Something moved: lets the other senders take their turn, then tells subscribers. */
  changed(): void;
  report(error: unknown): void;
}

/** The text for a failed send. Anything but a failed request is the phone's fault, and is reported. */
export function explainFailure(context: SyncContext, error: unknown): string {
  if (error instanceof ApiError) return error.message;
  context.report(error);
  return "Something went wrong on this phone.";
}
