import type { FeedEntry } from "@/domain/feed";
import { createApi } from "@/services/api";
import { NO_BOARD } from "./boardFeed";
import type { SyncContext } from "./context";
import { openLedger } from "./ledger";
import { createListeners } from "./listeners";
import { unsentFiles, type OutboxEntry } from "./outbox";
import { createSenders } from "./senders";
import { systemClock } from "./timing";
import type { ActionDraft, Answered, SyncDeps, SyncEngine, SyncState } from "./types";
import { openUserShelf } from "./userShelf";
import { createView, heldProofId } from "./view";

/** The state before anyone has signed in. */
export const IDLE_SYNC_STATE: SyncState = {
  link: "connecting",
  snapshot: null,
  refreshError: null,
  waiting: [],
  refusals: [],
  stopSync: {},
  board: NO_BOARD,
};

const fileNames = (entry: OutboxEntry): string[] =>
  unsentFiles(entry.action).map((file) => file.name);

const isEmpty = ({ events, record, files }: ActionDraft): boolean =>
  !events?.length && !record && !files?.length;

/** An engine serves one session: once stopped it does not start again. */
export function createSyncEngine(deps: SyncDeps): SyncEngine {
  const { baseUrl, token, fetch, clock = systemClock, onError: report } = deps;
  const subscribers = createListeners<SyncState>(report);
  const answers = createListeners<Answered>(report);
  const feed = createListeners<readonly FeedEntry[]>(report);
  const untold: Answered[] = [];
  let phase: "idle" | "running" | "stopped" = "idle";
  let state = IDLE_SYNC_STATE;
  let told = state;
  let outdated = true;
  let changing = false;
  let changedAgain = false;

  const context: SyncContext = {
    api: createApi({ baseUrl, token, fetch, timers: clock, onUnauthorized: unauthorized }),
    clock,
    report,
    changed,
    isRunning: () => phase === "running",
  };
  const shelf = openUserShelf(deps.shelf, deps.user.id, report);
  const ledger = openLedger(context, shelf, deps.vault, {
    answered: (answered) => untold.push(answered),
    runOutdated: () => senders.run?.want(),
  });
  const { outbox } = ledger;
  const senders = createSenders(context, deps, {
    ledger,
    shelf,
    unauthorized,
    deliverFeed: feed.tell,
  });
  const view = createView({
    ledger,
    troubleOf: senders.troubleOf,
    distanceKm: senders.pings.distanceKm,
  });

  function getState(): SyncState {
    if (!outdated) return state;
    outdated = false;
    const next: SyncState = {
      ...view(),
      link: senders.linkStatus(),
      refreshError: senders.run?.trouble()?.lastError ?? null,
      board: senders.board?.state() ?? NO_BOARD,
    };
    const keys = Object.keys(next) as (keyof SyncState)[];
    if (keys.some((key) => next[key] !== state[key])) state = next;
    return state;
  }

  // A listener may submit or stop, so a change made meanwhile is taken up by the same loop.
  function changed(): void {
    outdated = true;
    changedAgain = true;
    if (changing) return;
    changing = true;
    try {
      while (changedAgain) {
        changedAgain = false;
        if (phase === "running") senders.nudge();
        outdated = true;
        untold.splice(0).forEach(answers.tell);
        if (subscribers.any() && getState() !== told) subscribers.tell((told = state));
      }
    } finally {
      changing = false;
    }
  }

  function stop(): void {
    if (phase === "stopped") return;
    phase = "stopped";
    senders.stop();
    outdated = true;
  }

  function unauthorized(): void {
    if (phase === "stopped") return;
    stop();
    deps.onUnauthorized();
  }

  function wake(): void {
    if (phase !== "running") return;
    senders.wake();
    changed();
  }

  const heldProof = (id: string): OutboxEntry | undefined =>
    [...outbox.entries].find((entry) => entry.action.refused && heldProofId(entry) === id);

  return {
    getState,
    wake,
    stop,
    subscribe: subscribers.add,
    onAnswered: answers.add,
    onFeed: feed.add,
    submit(draft) {
      const id = deps.newId();
      if (isEmpty(draft)) return id;
      const createdAt = new Date(clock.now()).toISOString();
      ledger.queue.append(outbox.add({ ...draft, id, createdAt }));
      changed();
      return id;
    },
    addPing(ping) {
      senders.pings.add(ping);
      changed();
    },
    start() {
      if (phase !== "idle") return;
      phase = "running";
      senders.run?.want();
      wake();
    },
    networkLost() {
      if (phase === "running") senders.networkLost();
    },
    async refresh() {
      wake();
      if (phase !== "stopped") await senders.refresh();
    },
    async drainOverHttp() {
      await senders.drain();
      changed();
    },
    dismissRefusal(id) {
      ledger.notices.remove(id);
      changed();
    },
    discardProof(id) {
      const item = heldProof(id) ?? [...outbox.unreadable].find(({ key }) => key === id);
      if (item && outbox.remove(item)) {
        ledger.deleteFiles("action" in item ? fileNames(item) : item.fileNames);
      }
      changed();
    },
    retryRefusal(id) {
      const entry = heldProof(id);
      if (!entry) return;
      // The record goes again too, in case the server no longer has the pod that it named.
      outbox.update(entry, { refused: undefined, filesRefused: undefined, recordSent: false });
      wake();
      changed();
    },
  };
}
