import type { RunSnapshot } from "@/domain/run";
import { foreignReply } from "@/services/api";
import type { SyncContext } from "./context";
import { createLane, type Lane } from "./lane";
import type { Ledger } from "./ledger";
import { awaitsEvents } from "./outbox";
import { isSnapshot } from "./storedRun";

export interface SnapshotKeeper extends Lane {
  /** Fetches the run once the waiting events are answered, since their acks would outdate it. */
  want(): void;
}

/** `drain` fetches at once, even with events waiting. */
export function createSnapshotKeeper(
  context: SyncContext,
  ledger: Ledger,
  mayGo: () => boolean,
): SnapshotKeeper {
  const { outbox, queue, storedRun } = ledger;
  // "later" is served only when no event waits. "now" is Refresh, or a phone with no run to show.
  let wanted: "now" | "later" | null = null;

  function hasUnansweredEvents(runId: string): boolean {
    return [...outbox.entries].some(
      (entry) => awaitsEvents(entry) && entry.action.events?.some((event) => event.runId === runId),
    );
  }

  async function fetchRun(signal: AbortSignal): Promise<void> {
    ledger.settleEvents();
    const revision = ledger.revision();
    wanted = null;
    try {
      const snapshot = await context.api.get<Partial<RunSnapshot>>("/runs/today", { signal });
      if (signal.aborted) return;
      if (!isSnapshot(snapshot)) throw foreignReply();
      ledger.settleEvents();
      if (ledger.revision() !== revision) {
        wanted = queue.isEmpty() || !storedRun.snapshot() ? "now" : "later";
        return;
      }
      // It may hold some of the waiting events and whatever followed them, so look again after.
      if (!queue.isEmpty()) wanted ??= "later";
      const held = storedRun.snapshot()?.run;
      if (held && held.id !== snapshot.run?.id && hasUnansweredEvents(held.id)) return;
      storedRun.save(snapshot, outbox.entries);
    } catch (error) {
      if (!signal.aborted) wanted ??= storedRun.snapshot() ? "later" : "now";
      throw error;
    }
  }

  const lane = createLane(context, {
    isDue(draining) {
      if (draining && wanted === "now") return true;
      return (
        wanted !== null &&
        mayGo() &&
        (queue.isEmpty() || (!storedRun.snapshot() && wanted === "now"))
      );
    },
    send: fetchRun,
  });

  return {
    ...lane,
    want() {
      wanted = storedRun.snapshot() ? (wanted ?? "later") : "now";
    },
    drain() {
      wanted = "now";
      return lane.drain();
    },
  };
}
