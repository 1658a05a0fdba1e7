import type { FeedEntry, RiderUpdate } from "@/domain/feed";
import { ApiError } from "@/services/api";
import { createBoardFeed, type BoardFeed } from "./boardFeed";
import type { SyncContext } from "./context";
import { createEventSender } from "./eventSender";
import { createFileSender } from "./fileSender";
import type { Ledger } from "./ledger";
import { createLink } from "./link";
import { awaitsEvents, awaitsRecord, type OutboxEntry } from "./outbox";
import { createPingQueue, type PingQueue } from "./pingQueue";
import { createRecordSender } from "./recordSender";
import { createSnapshotKeeper, type SnapshotKeeper } from "./snapshotKeeper";
import type { Trouble } from "./timing";
import type { SyncDeps, SyncState } from "./types";
import type { UserShelf } from "./userShelf";

/** Everything that uses the network, and whose turn it is. */
export interface Senders {
  pings: PingQueue;
  /** Null unless the user is a rider. */
  run: SnapshotKeeper | null;
  /** Null unless the user is staff. */
  board: BoardFeed | null;
  linkStatus(): SyncState["link"];
  troubleOf(entry: OutboxEntry): Trouble | null;
  nudge(): void;
  wake(): void;
  networkLost(): void;
  refresh(): Promise<void>;
  drain(): Promise<void>;
  stop(): void;
}

export interface SenderParts {
  ledger: Ledger;
  shelf: UserShelf;
  unauthorized(): void;
  deliverFeed(entries: readonly FeedEntry[]): void;
}

// Without a socket nothing says that the run or the board has changed: about every 80 s, look.
const POLL_EVERY_FAILURES = 4;

export function createSenders(context: SyncContext, deps: SyncDeps, parts: SenderParts): Senders {
  const { ledger } = parts;
  let httpWorks = false;
  let probe: AbortController | null = null;

  const link = createLink(context, {
    open: (listener) => deps.openSocket(deps.baseUrl, deps.token, listener),
    random: deps.random ?? Math.random,
    unauthorized: parts.unauthorized,
    up() {
      httpWorks = false;
      cancelProbe();
      events.linkChanged();
      skipWaits();
      run?.want();
      board?.join();
      context.changed();
    },
    down(failures) {
      events.linkChanged();
      board?.linkDown();
      if (!probe) void probeHttp(failures % POLL_EVERY_FAILURES === 0);
      context.changed();
    },
    received(name, payload) {
      if (name === "rider:update") board?.receive(payload as RiderUpdate);
      if (name !== "run:update") return;
      run?.want();
      run?.wake();
      context.changed();
    },
  });

  // On a slow link whatever else is sent holds events up, so the rest waits for them.
  const eventsFirst = (): boolean =>
    events.isBusy() || (link.state() === "connecting" && !ledger.queue.isEmpty());
  const events = createEventSender(context, ledger.queue, link, ledger.settleEvents);
  const records = createRecordSender(context, ledger, eventsFirst);
  const pings = createPingQueue(context, parts.shelf, link, ledger.queue.isEmpty);
  const files = createFileSender(context, ledger, deps.vault, {
    eventsBusy: eventsFirst,
    recordsBusy: records.isBusy,
  });
  // Connecting asks for the run anyway, so a fetch before that would be made twice.
  const mayFetchRun = (): boolean => link.state() !== "connecting" || !ledger.storedRun.snapshot();
  const run =
    deps.user.role === "rider" ? createSnapshotKeeper(context, ledger, mayFetchRun) : null;
  const board =
    deps.user.role === "staff" ? createBoardFeed(context, link, parts.deliverFeed) : null;
  const lanes = [events, records, ...(run ? [run] : []), pings, files];

  function skipWaits(): void {
    for (const lane of lanes) lane.wake();
  }

  function cancelProbe(): void {
    probe?.abort();
    probe = null;
  }

  /** Tells a network that only blocks sockets from no network, and notices when that returns. */
  async function probeHttp(poll: boolean): Promise<void> {
    probe = new AbortController();
    const { signal } = probe;
    const works = await context.api.get("/health", { signal }).then(
      () => true,
      (error: unknown) => {
        if (!(error instanceof ApiError)) context.report(error);
        return false;
      },
    );
    if (signal.aborted) return;
    probe = null;
    if (works && !httpWorks) skipWaits();
    if (works && (poll || !httpWorks)) {
      run?.want();
      void board?.fetchBoard();
    }
    httpWorks = works;
    context.changed();
  }

  function wake(): void {
    cancelProbe();
    skipWaits();
    link.connect(!httpWorks);
    if (board?.state().status === "offline") board.join();
  }

  return {
    pings,
    run,
    board,
    wake,
    linkStatus() {
      const state = link.state();
      if (state === "down") return httpWorks ? "http" : "offline";
      return state === "up" ? "live" : "connecting";
    },
    troubleOf(entry) {
      if (awaitsEvents(entry)) return events.trouble();
      return awaitsRecord(entry) ? records.trouble() : files.trouble(entry);
    },
    nudge() {
      for (const lane of lanes) lane.nudge();
    },
    networkLost() {
      httpWorks = false;
      cancelProbe();
      // It keeps trying, since a phone can be wrong about this.
      link.drop();
    },
    async refresh() {
      if (link.state() === "up") board?.join();
      else await board?.fetchBoard();
      await run?.drain();
    },
    async drain() {
      await events.drain();
      await pings.drain();
      await records.drain();
      await files.drain();
    },
    stop() {
      cancelProbe();
      link.stop();
      board?.linkDown();
      for (const lane of lanes) lane.stop();
    },
  };
}
