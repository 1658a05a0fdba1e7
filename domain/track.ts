import { kmBetween, type Point } from "./geo";

export interface Fix extends Point {
  /** Metres; null when the phone does not say. */
  accuracy: number | null;
  at: string;
}

export interface Ping extends Fix {
  runId: string;
}

export interface PingAck {
  result: "applied" | "rejected" | "retry";
  message?: string;
}

/** Distance so far, and the last fix that was believed. */
export interface Track {
  km: number;
  anchor: Fix | null;
}

export const PING_INTERVAL_MS = 60_000;
export const EMPTY_TRACK: Track = { km: 0, anchor: null };

const WORST_ACCURACY_M = 100;
const TOP_SPEED_KMH = 120;
// A parked phone wanders by about this much.
const DRIFT_KM = 0.025;

/** Adds fixes, given in time order, ignoring poor ones, jumps and drift. */
export function extendTrack(track: Track, fixes: readonly Fix[]): Track {
  let { km, anchor } = track;
  for (const fix of fixes) {
    if ((fix.accuracy ?? 0) > WORST_ACCURACY_M) continue;
    if (!anchor) {
      anchor = fix;
      continue;
    }
    const step = kmBetween(anchor, fix);
    const hours = (Date.parse(fix.at) - Date.parse(anchor.at)) / 3_600_000;
    if (step > TOP_SPEED_KMH * hours) continue;
    if (step < DRIFT_KM) {
      // The time moves on, or a long wait would excuse any jump.
      anchor = { ...anchor, at: fix.at };
    } else {
      km += step;
      anchor = fix;
    }
  }
  return { km, anchor };
}
