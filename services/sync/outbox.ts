import { isJsonObject } from "@/services/api";
import type { ActionDraft, ActionFile, Reason } from "./types";
import type { UserShelf } from "./userShelf";

export interface StoredAction extends ActionDraft {
  id: string;
  createdAt: string;
  recordSent?: boolean;
  podId?: string;
  /** Paths of the files that need no more sending. */
  filesDone?: string[];
  /** Paths of the files that the server would not store. */
  filesRefused?: string[];
  /** Why the server would not store the record or one of the files. */
  refused?: Reason & { at: string };
}

export interface OutboxEntry {
  key: string;
  action: StoredAction;
  /** How many of its events have verdicts that are folded into the stored run. */
  settled: number;
}

export interface UnreadableAction {
  key: string;
  fileNames: string[];
}

export interface Outbox {
  /** In tap order. */
  entries: ReadonlySet<OutboxEntry>;
  unreadable: ReadonlySet<UnreadableAction>;
  /** One write. Throws, changing nothing, if it fails. */
  add(action: StoredAction): OutboxEntry;
  /** These two return whether the change reached the disk. */
  update(entry: OutboxEntry, progress: Partial<StoredAction>): boolean;
  remove(item: OutboxEntry | UnreadableAction): boolean;
}

const PREFIX = "action/";
const NUMBER_DIGITS = 10;

export function awaitsEvents({ action, settled }: OutboxEntry): boolean {
  return settled < (action.events?.length ?? 0);
}

export function awaitsRecord({ action }: OutboxEntry): boolean {
  return action.record !== undefined && !action.recordSent && !action.refused;
}

export function unsentFiles({ files = [], filesDone }: StoredAction): ActionFile[] {
  return filesDone ? files.filter((file) => !filesDone.includes(file.path)) : files;
}

export function filesToTry({ action }: OutboxEntry): ActionFile[] {
  if (action.record && !action.recordSent && action.refused) return [];
  return unsentFiles(action).filter((file) => !action.filesRefused?.includes(file.path));
}

export function isWaiting(entry: OutboxEntry): boolean {
  return awaitsEvents(entry) || awaitsRecord(entry) || filesToTry(entry).length > 0;
}

/** What follows an event is the proof of it, and exists nowhere else. */
export function carriesProof({ action }: OutboxEntry): boolean {
  return (action.events?.length ?? 0) > 0;
}

function isListOf(list: unknown, field: string): boolean {
  return (
    list === undefined ||
    (Array.isArray(list) &&
      list.every((item) => isJsonObject(item) && typeof item[field] === "string"))
  );
}

function isReadable(action: StoredAction | undefined): action is StoredAction {
  return (
    typeof action?.id === "string" &&
    isListOf(action.events, "clientId") &&
    isListOf(action.files, "path") &&
    isListOf(action.record && [action.record], "path")
  );
}

// Whatever can still be made out, so that deleting the action deletes its photos.
function fileNamesIn(text: string): string[] {
  return (text.match(/"name":"[^"]+/g) ?? []).map((found) => found.slice('"name":"'.length));
}

export function openOutbox(shelf: UserShelf, settled: Readonly<Record<string, number>>): Outbox {
  const entries = new Set<OutboxEntry>();
  const unreadable = new Set<UnreadableAction>();
  let lastNumber = 0;

  for (const { key, text, value } of shelf.read<StoredAction>(PREFIX)) {
    lastNumber = Math.max(lastNumber, Number(key.split("/")[1]) || 0);
    if (isReadable(value)) entries.add({ key, action: value, settled: settled[value.id] ?? 0 });
    else unreadable.add({ key, fileNames: fileNamesIn(text) });
  }

  return {
    entries,
    unreadable,
    add(action) {
      // The id is in the key so that two browser tabs with the same number cannot overwrite each other.
      const key = `${PREFIX}${String(lastNumber + 1).padStart(NUMBER_DIGITS, "0")}/${action.id}`;
      shelf.writeNow(key, action);
      lastNumber += 1;
      const entry = { key, action, settled: 0 };
      entries.add(entry);
      return entry;
    },
    update(entry, progress) {
      entry.action = { ...entry.action, ...progress };
      return shelf.write(entry.key, entry.action);
    },
    remove(item) {
      if ("action" in item) entries.delete(item);
      else unreadable.delete(item);
      return shelf.write(item.key, null);
    },
  };
}
