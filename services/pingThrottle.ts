import { type Fix, PING_INTERVAL_MS } from "@/domain/track";

// The system's minute is not exact, and a fix that came just early must not cost a whole minute.
const EARLY_MS = 10_000;

/**
 * Keeps one fix a minute, however often they come: iOS ignores the interval that it is given.
 * `beat` is when the last ping was due. A fix from long before it means that the clock was set back.
 */
export function throttleFixes(fixes: readonly Fix[], beat: number): { due: Fix[]; beat: number } {
  const due: Fix[] = [];
  for (const fix of fixes) {
    const at = Date.parse(fix.at);
    const next = beat + PING_INTERVAL_MS;
    const clockWentBack = at < beat - 5 * PING_INTERVAL_MS;
    if (at < next - EARLY_MS && !clockWentBack) continue;
    due.push(fix);
    beat = clockWentBack ? at : Math.max(at, next);
  }
  return { due, beat };
}
