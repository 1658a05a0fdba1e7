import type { Rejection } from "@/domain/events";
import type { SyncContext } from "./context";
import { createEventQueue, type EventQueue, type JudgedEvent } from "./eventQueue";
import { openNotices, refusalOf, type Notices } from "./notices";
import {
  carriesProof,
  isWaiting,
  openOutbox,
  type Outbox,
  type OutboxEntry,
  type StoredAction,
} from "./outbox";
import { DEBRIEF_PATH } from "./riderActions";
import { draftRun, type RunDraft } from "./runDraft";
import { openStoredRun, type StoredRun } from "./storedRun";
import type { ActionFile, Answered, FileVault, Reason } from "./types";
import type { UserShelf } from "./userShelf";

export interface LedgerHooks {
  answered(answered: Answered): void;
  /** The stored run may no longer be the server's. */
  runOutdated(): void;
}

/**
 * Writes the server's answers down. The order is always refusal, stored run, action, file, so
 * after a kill at any point the rest is sent again and gets the same answer.
 */
export interface Ledger {
  outbox: Outbox;
  queue: EventQueue;
  notices: Notices;
  storedRun: StoredRun;
  /** Goes up whenever an answer changes the stored run. */
  revision(): number;
  settleEvents(): void;
  recordStored(entry: OutboxEntry, answer: unknown, podId: string | undefined): void;
  recordRefused(entry: OutboxEntry, why: Reason): void;
  fileStored(entry: OutboxEntry, file: ActionFile, answer: unknown): void;
  fileRefused(entry: OutboxEntry, file: ActionFile, why: Reason): void;
  fileMissing(entry: OutboxEntry, file: ActionFile): void;
  deleteFiles(names: readonly string[]): void;
}

const FILE_MISSING: Reason = {
  code: "file_missing",
  message: "A file is no longer on this phone, so it could not be sent.",
};

// Staff close the run at handover if the rider could not, which is what the rider wanted.
function isNews({ event, verdict }: JudgedEvent): boolean {
  const isClose = event.type === "run" && event.action === "close";
  return verdict.result === "rejected" && !(isClose && verdict.code === "run_closed");
}

export function openLedger(
  context: SyncContext,
  shelf: UserShelf,
  vault: FileVault,
  hooks: LedgerHooks,
): Ledger {
  const storedRun = openStoredRun(shelf);
  const outbox = openOutbox(shelf, storedRun.settledAtOpen);
  const notices = openNotices(shelf);
  const queue = createEventQueue(outbox.entries);
  let revision = 0;

  const timestamp = (): string => new Date(context.clock.now()).toISOString();

  function deleteFiles(names: readonly string[]): void {
    for (const name of names) vault.remove(name).catch(context.report);
  }

  /** Stores the progress, or deletes the action if nothing is left of it. */
  function advance(entry: OutboxEntry, progress: Partial<StoredAction>, answer: unknown): boolean {
    const action = { ...entry.action, ...progress };
    if (action.refused || isWaiting({ ...entry, action })) return outbox.update(entry, progress);
    const stored = outbox.remove(entry);
    const { id, kind, subject } = action;
    if (!notices.find(id)) hooks.answered({ id, kind, subject, answer });
    return stored;
  }

  function noteRejections(entry: OutboxEntry, rejected: JudgedEvent[], run?: RunDraft): void {
    const earlier = notices.find(entry.action.id);
    const stops = { ...earlier?.stops };
    for (const { event, verdict } of rejected) {
      const { code, message } = verdict as Rejection;
      if (event.type === "status") stops[event.shipmentId] ??= { code, message };
    }
    const notice = earlier ?? refusalOf(entry.action, rejected[0]?.verdict as Reason, timestamp());
    // Start run is about many stops, so its one refusal has to say which.
    const moved = Object.keys(stops).filter((id) => stops[id]?.code === "reassigned");
    const namesStops = notice.code === "reassigned" && !(entry.action.subject in stops);
    const count = moved.length === 1 ? "1 shipment was" : `${moved.length} shipments were`;
    const message = namesStops
      ? `${count} reassigned: ${moved.map((id) => run?.awbOf(id) ?? id).join(", ")}`
      : notice.message;
    notices.put({ ...notice, message, stops });
  }

  function settleEvents(): void {
    const judged = queue.takeAnswered();
    if (judged.length === 0) return;
    const snapshot = storedRun.snapshot();
    const run = snapshot ? draftRun(snapshot) : undefined;
    const rejections = new Map<OutboxEntry, JudgedEvent[]>();
    const movedOn = new Set<string>();
    let agrees = true;
    for (const item of judged) {
      if (!run?.fold(item.event, item.verdict)) agrees = false;
      item.entry.settled += 1;
      if (item.event.type === "status") {
        movedOn[item.verdict.result === "applied" ? "add" : "delete"](item.event.shipmentId);
      }
      const rejected = rejections.get(item.entry) ?? [];
      if (isNews(item)) rejected.push(item);
      rejections.set(item.entry, rejected);
    }
    for (const [entry, rejected] of rejections) {
      if (rejected.length > 0) noteRejections(entry, rejected, run);
    }
    notices.releaseStops(movedOn);
    storedRun.save(run?.result() ?? null, outbox.entries);
    revision += 1;
    if (!agrees) hooks.runOutdated();
    for (const entry of rejections.keys()) if (!isWaiting(entry)) advance(entry, {}, null);
  }

  function finishFile(entry: OutboxEntry, file: ActionFile, answer: unknown): void {
    const filesDone = [...(entry.action.filesDone ?? []), file.path];
    if (advance(entry, { filesDone }, answer)) deleteFiles([file.name]);
  }

  // A kill can come between an action's last verdict and its deletion.
  for (const entry of outbox.entries) {
    if (!isWaiting(entry) && !entry.action.refused) outbox.remove(entry);
  }

  return {
    outbox,
    queue,
    notices,
    storedRun,
    settleEvents,
    deleteFiles,
    revision: () => revision,
    recordStored(entry, answer, podId) {
      const { record } = entry.action;
      const snapshot = storedRun.snapshot();
      if (record?.path === DEBRIEF_PATH && snapshot) {
        const run = draftRun(snapshot);
        run.markDebriefed(record.body.runId);
        storedRun.save(run.result(), outbox.entries);
        revision += 1;
        hooks.runOutdated();
      }
      advance(entry, { recordSent: true, podId }, answer);
    },
    recordRefused(entry, { code, message }) {
      const { action } = entry;
      if (carriesProof(entry)) {
        outbox.update(entry, { refused: { code, message, at: timestamp() } });
        return;
      }
      notices.put({ ...refusalOf(action, { code, message }, timestamp()), record: action.record });
      if (outbox.remove(entry)) deleteFiles(action.files?.map((file) => file.name) ?? []);
      hooks.runOutdated();
    },
    fileStored: finishFile,
    fileRefused(entry, file, { code, message }) {
      if (carriesProof(entry)) {
        const filesRefused = [...(entry.action.filesRefused ?? []), file.path];
        outbox.update(entry, { filesRefused, refused: { code, message, at: timestamp() } });
        return;
      }
      notices.put(refusalOf(entry.action, { code, message }, timestamp()));
      finishFile(entry, file, null);
    },
    fileMissing(entry, file) {
      const notice = refusalOf(entry.action, FILE_MISSING, timestamp());
      // It must not hide the rejection of the same action's event.
      const hasOther = (notices.find(notice.id)?.code ?? notice.code) !== notice.code;
      notices.put(hasOther ? { ...notice, id: `${notice.id}:file` } : notice);
      finishFile(entry, file, null);
    },
  };
}
