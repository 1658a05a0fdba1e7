import { newId } from "@/lib/ids";
import type { ActionDraft } from "@/services/sync/types";
import { attempt } from "@/utils/attempt";
import { useSyncStore } from "./syncStore";

/** A JSON write by staff or an applicant. */
export interface Write extends Pick<ActionDraft, "kind" | "subject" | "label"> {
  path: string;
  /** A field of the API's answer. */
  expect: string;
  fields?: object;
}

const withoutId = (body?: object): string => JSON.stringify({ ...body, clientId: undefined });

/** A new try takes the place of the one that was refused. */
export function dismissRefused(kind: string, subject: string, path?: string): void {
  const { refusals, dismissRefusal } = useSyncStore.getState();
  for (const refusal of refusals) {
    if (refusal.kind === kind && refusal.subject === subject && refusal.record?.path === path) {
      dismissRefusal(refusal.id);
    }
  }
}

/** Resolves to whether the outbox took it, and has told the user if not. */
export function queueRecord({ path, expect, fields, ...action }: Write): Promise<boolean> {
  return attempt("Could not save it on this phone", () => {
    const { waiting, submit } = useSyncStore.getState();
    // Only the latest makes a double tap: an earlier one may have been changed since.
    const latest = waiting.at(-1)?.record;
    if (latest?.path === path && withoutId(latest.body) === withoutId(fields)) return;
    submit({ ...action, record: { path, expect, body: { ...fields, clientId: newId() } } });
    dismissRefused(action.kind, action.subject, path);
  });
}
