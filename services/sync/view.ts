import type { RunSnapshot } from "@/domain/run";
import { keepIfSame, keepSameItems } from "./identity";
import type { Ledger } from "./ledger";
import { refusalOf, type Notice } from "./notices";
import { awaitsEvents, awaitsRecord, isWaiting, type OutboxEntry } from "./outbox";
import { DEBRIEF_PATH } from "./riderActions";
import { draftRun } from "./runDraft";
import type { Trouble } from "./timing";
import type { Refusal, StopSync, SyncState, WaitingAction } from "./types";

export interface ViewSources {
  ledger: Ledger;
  troubleOf(entry: OutboxEntry): Trouble | null;
  distanceKm(runId: string): number;
}

export type OutboxView = Pick<SyncState, "snapshot" | "waiting" | "refusals" | "stopSync">;

export const heldProofId = (entry: OutboxEntry): string => `${entry.action.id}:proof`;

const WAITING: StopSync = { state: "waiting" };

/** The stored run with the unanswered parts of `entries` laid over it. */
function overlay(stored: RunSnapshot, entries: Iterable<OutboxEntry>): RunSnapshot {
  const draft = draftRun(stored);
  for (const entry of entries) {
    const { events, record } = entry.action;
    if (awaitsEvents(entry)) events?.slice(entry.settled).forEach(draft.layOver);
    if (record?.path === DEBRIEF_PATH && awaitsRecord(entry))
      draft.markDebriefed(record.body.runId);
  }
  return draft.result();
}

function stopStates(
  waiting: readonly OutboxEntry[],
  notices: readonly Notice[],
  old: OutboxView["stopSync"],
): OutboxView["stopSync"] {
  const states: Record<string, StopSync> = {};
  const reject = (notice: Notice): void => {
    for (const [id, why] of Object.entries(notice.stops ?? {})) {
      states[id] = keepIfSame(old[id], { state: "rejected", ...why });
    }
  };
  notices.forEach(reject);
  const noticeOf = new Map(notices.map((notice) => [notice.id, notice]));
  for (const entry of waiting) {
    // With its events answered, an action still waits for its stop's proof.
    const events = entry.action.events?.slice(awaitsEvents(entry) ? entry.settled : 0) ?? [];
    for (const event of events) if (event.type === "status") states[event.shipmentId] = WAITING;
    const notice = noticeOf.get(entry.action.id);
    if (notice) reject(notice);
  }
  return keepIfSame(old, states);
}

function refusalsIn({ outbox, notices }: Ledger): Refusal[] {
  const refusals: Refusal[] = [...notices.all()];
  for (const entry of outbox.entries) {
    const { refused } = entry.action;
    if (!refused || isWaiting(entry)) continue;
    const refusal = refusalOf(entry.action, refused, refused.at);
    refusals.push({ ...refusal, id: heldProofId(entry), holdsProof: true });
  }
  for (const { key } of outbox.unreadable) {
    refusals.push({
      id: key,
      kind: "unreadable",
      subject: key,
      label: "Saved action",
      code: "unreadable",
      message: "This phone cannot read an action that it saved. Show this to your branch.",
      at: new Date(0).toISOString(),
      holdsProof: true,
    });
  }
  return refusals;
}

/** Returns a function that works out what screens show, keeping every object that is unchanged. */
export function createView({ ledger, troubleOf, distanceKm }: ViewSources): () => OutboxView {
  const shown = new WeakMap<OutboxEntry, WaitingAction>();
  let view: OutboxView = { snapshot: null, waiting: [], refusals: [], stopSync: {} };
  let lastInputs: unknown[] = [];

  function describe(entry: OutboxEntry): WaitingAction {
    const { lastError = null, nextTryAt = null } = troubleOf(entry) ?? {};
    const old = shown.get(entry);
    if (old && old.lastError === lastError && old.nextTryAt === nextTryAt) return old;
    const { id, createdAt, kind, subject, label, events, record, files } = entry.action;
    const action = {
      id,
      createdAt,
      kind,
      subject,
      label,
      events,
      record,
      files,
      lastError,
      nextTryAt,
    };
    shown.set(entry, action);
    return action;
  }

  function currentRun(stored: RunSnapshot, entries: OutboxEntry[], km: number): RunSnapshot {
    const old = view.snapshot ?? undefined;
    const next = overlay(stored, entries);
    const run = next.run && { ...next.run, distanceKm: Math.max(next.run.distanceKm, km) };
    return keepIfSame(old, {
      ...next,
      run: keepIfSame(old?.run, run),
      claims: keepIfSame(old?.claims, next.claims),
      branch: keepIfSame(old?.branch, next.branch),
      shipments: keepSameItems(old?.shipments, next.shipments, (stop) => stop.id),
    });
  }

  return () => {
    const entries = [...ledger.outbox.entries].filter(isWaiting);
    const stored = ledger.storedRun.snapshot();
    const notices = ledger.notices.all();
    const km = stored?.run ? distanceKm(stored.run.id) : 0;
    const waiting = entries.map(describe);
    const sameWaiting =
      waiting.length === view.waiting.length &&
      waiting.every((item, at) => item === view.waiting[at]);

    // Most changes are a record or a file going out, and those leave the run as it was.
    const debriefs = entries.filter((entry) => entry.action.record?.path === DEBRIEF_PATH).length;
    const inputs = [stored, ledger.revision(), ledger.queue.appended(), debriefs, km];
    const sameRun = inputs.every((input, at) => input === lastInputs[at]);
    lastInputs = inputs;

    view = {
      snapshot: sameRun ? view.snapshot : stored && currentRun(stored, entries, km),
      waiting: sameWaiting ? view.waiting : waiting,
      refusals: keepSameItems(view.refusals, refusalsIn(ledger), (refusal) => refusal.id),
      stopSync: stopStates(entries, notices, view.stopSync),
    };
    return view;
  };
}
