import type { RunSnapshot } from "@/domain/run";
import type { OutboxEntry } from "./outbox";
import type { UserShelf } from "./userShelf";

/**
 * The server's snapshot with verdicts folded in, and how many events of each action those were.
 * The two share one key, so a kill cannot leave an event both folded and waiting, or neither.
 */
interface Saved {
  snapshot: RunSnapshot | null;
  settled: Record<string, number>;
}

export interface StoredRun {
  settledAtOpen: Readonly<Record<string, number>>;
  snapshot(): RunSnapshot | null;
  save(snapshot: RunSnapshot | null, entries: Iterable<OutboxEntry>): void;
}

const KEY = "run";

export function isSnapshot(value: Partial<RunSnapshot> | null | undefined): value is RunSnapshot {
  return value?.run !== undefined && Array.isArray(value.shipments) && Array.isArray(value.claims);
}

export function openStoredRun(shelf: UserShelf): StoredRun {
  // If it is unreadable, the server sends the snapshot again and repeats its verdicts.
  const saved = shelf.read<Partial<Saved>>(KEY)[0]?.value;
  let current = isSnapshot(saved?.snapshot) ? saved.snapshot : null;

  return {
    settledAtOpen: saved?.settled ?? {},
    snapshot: () => current,
    save(snapshot, entries) {
      const settled: Saved["settled"] = {};
      for (const entry of entries) if (entry.settled > 0) settled[entry.action.id] = entry.settled;
      current = snapshot;
      shelf.write(KEY, { snapshot, settled } satisfies Saved);
    },
  };
}
