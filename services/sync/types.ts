import type { Rejection, RiderEvent } from "@/domain/events";
import type { RunSnapshot } from "@/domain/run";
import type { Ping } from "@/domain/track";

/** Synchronous, with no transactions and unordered keys. `set` throws when the disk is full. */
export interface Shelf {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface Upload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Files that the outbox holds, by name, in storage that the system does not clear. */
export interface FileVault {
  exists(name: string): Promise<boolean>;
  /** PUTs the file's bytes. Resolves on any HTTP status; rejects when there is no answer. */
  upload(name: string, upload: Upload): Promise<{ status: number; body: string }>;
  /** Does nothing if the file is already gone. */
  remove(name: string): Promise<void>;
}

/** A JSON write that is idempotent on its `clientId`. */
export interface ActionRecord {
  path: string;
  body: { clientId: string } & Record<string, unknown>;
}

export interface ActionFile {
  name: string;
  contentType: string;
  /** Where to PUT it. `:podId` stands for the id in the answer to the action's record. */
  path: string;
}

/** One tap. */
export interface ActionDraft {
  /** Lets a screen find its own waiting actions: "outcome", "handover", "document"… */
  kind: string;
  /** What the action is about: a shipment id, a run id, a document kind. */
  subject: string;
  /** As the user reads it in the waiting list: "Delivered 149027000107". */
  label: string;
  events?: RiderEvent[];
  record?: ActionRecord;
  files?: ActionFile[];
}

export interface WaitingAction extends ActionDraft {
  id: string;
  createdAt: string;
  lastError: string | null;
  /** Epoch milliseconds; null while it is being sent or waits only for its turn. */
  nextTryAt: number | null;
}

/** The server's no, kept until the user dismisses it. */
export interface Refusal {
  id: string;
  kind: string;
  subject: string;
  label: string;
  code: string;
  message: string;
  at: string;
  /** Proof that the server would not store is still on this phone and needs attention. */
  holdsProof: boolean;
  /** The refused record, so that typed text (a debrief) can go back to being a draft. */
  record?: ActionRecord;
}

export type StopSync = { state: "waiting" } | ({ state: "rejected" } & Rejection);

export interface SyncState {
  /** "live" on the socket, "http" when only HTTP gets through. */
  link: "connecting" | "live" | "http" | "offline";
  /**
   * The stored snapshot with waiting actions laid over it; null until the first one arrives.
   * A stop that did not change keeps its object, so its row need not render again.
   */
  snapshot: RunSnapshot | null;
  /** Why the last fetch of the snapshot failed. */
  refreshError: string | null;
  waiting: readonly WaitingAction[];
  refusals: readonly Refusal[];
  /** By shipment id. A stop that is not here has nothing unsent. Unchanged values keep their object. */
  stopSync: Readonly<Record<string, StopSync>>;
}

/** One signed-in user's outbox and connection. */
export interface SyncEngine {
  getState(): SyncState;
  subscribe(listener: (state: SyncState) => void): () => void;
  /** Stores the action under one key and returns its id. Throws, storing nothing, if that fails. */
  submit(draft: ActionDraft): string;
  addPing(ping: Ping): void;
  /** Opens the socket. Without it the engine sends only when `drainOverHttp` is called. */
  start(): void;
  /** The network or the app is back: skip every wait and send now. */
  wake(): void;
  /** The phone says it has no network. */
  networkLost(): void;
  /** `wake`, then fetch the snapshot. Failure shows in `refreshError`. */
  refresh(): Promise<void>;
  /** For the background task: sends what it can over HTTP and relies on no timer. */
  drainOverHttp(): Promise<void>;
  dismissRefusal(id: string): void;
  /** Puts proof that needs attention back in the queue. */
  retryRefusal(id: string): void;
  /** Names of the files that waiting actions and refusals still need. */
  heldFiles(): string[];
  stop(): void;
}
