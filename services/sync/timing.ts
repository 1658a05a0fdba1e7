import { systemTimers, type Timers } from "@/services/api";
import type { Clock } from "./types";

export const systemClock: Clock = { ...systemTimers, now: () => Date.now() };

/** One timer at a time: setting it again replaces the earlier one. */
export interface Alarm {
  set(ms: number, task: () => void): void;
  clear(): void;
  isSet(): boolean;
}

export function createAlarm(timers: Timers): Alarm {
  let cancel: (() => void) | null = null;
  const clear = (): void => {
    cancel?.();
    cancel = null;
  };
  return {
    clear,
    isSet: () => cancel !== null,
    set(ms, task) {
      clear();
      cancel = timers.after(ms, () => {
        cancel = null;
        task();
      });
    },
  };
}

export interface Trouble {
  lastError: string;
  nextTryAt: number | null;
}

export interface Backoff {
  /** Starts the next wait, and calls `retry` at its end. */
  fail(message: string, retry: () => void): void;
  /** Ends the wait and starts the steps again, but keeps the error on show. */
  skip(): void;
  reset(): void;
  isWaiting(): boolean;
  trouble(): Trouble | null;
}

const FIRST_WAITS_MS = [5000, 30_000, 120_000];
const LONGEST_WAIT_MS = 600_000;

export function createBackoff(clock: Clock): Backoff {
  const alarm = createAlarm(clock);
  let failures = 0;
  let lastError: string | null = null;
  let dueAt = 0;
  const skip = (): void => {
    alarm.clear();
    failures = 0;
  };
  return {
    skip,
    isWaiting: alarm.isSet,
    fail(message, retry) {
      const wait = FIRST_WAITS_MS[failures++] ?? LONGEST_WAIT_MS;
      lastError = message;
      dueAt = clock.now() + wait;
      alarm.set(wait, retry);
    },
    reset() {
      skip();
      lastError = null;
    },
    trouble: () =>
      lastError === null ? null : { lastError, nextTryAt: alarm.isSet() ? dueAt : null },
  };
}

const FIRST_RECONNECT_MS = 1000;
const LONGEST_RECONNECT_MS = 30_000;

/** Spread at random, so that a restarted server does not meet every phone at once. */
export function reconnectDelay(failures: number, random: () => number): number {
  const ceiling = Math.min(LONGEST_RECONNECT_MS, FIRST_RECONNECT_MS * 2 ** failures);
  return Math.round(ceiling * (0.25 + 0.75 * random()));
}
