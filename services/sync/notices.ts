import type { Rejection } from "@/domain/events";
import type { StoredAction } from "./outbox";
import type { Reason, Refusal } from "./types";
import type { UserShelf } from "./userShelf";

/** A refusal that holds no proof, so dismissing it loses nothing. */
export interface Notice extends Refusal {
  /** The rejections behind it, by shipment id. */
  stops?: Record<string, Rejection>;
}

export interface Notices {
  /** Oldest first. The list keeps its object until it changes. */
  all(): readonly Notice[];
  find(id: string): Notice | undefined;
  /** Replaces a notice with the same id, so a replayed answer adds nothing. */
  put(notice: Notice): void;
  /** These stops have had an event applied since, so they no longer show as rejected. */
  releaseStops(shipmentIds: ReadonlySet<string>): void;
  remove(id: string): void;
}

const PREFIX = "refusal/";

export function refusalOf(action: StoredAction, why: Reason, at: string): Refusal {
  const { id, kind, subject, label } = action;
  return { id, kind, subject, label, code: why.code, message: why.message, at, holdsProof: false };
}

export function openNotices(shelf: UserShelf): Notices {
  const stored = shelf
    .read<Notice>(PREFIX)
    .flatMap(({ value }) => (typeof value?.id === "string" ? [value] : []))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const byId = new Map(stored.map((notice) => [notice.id, notice]));
  let list: Notice[] | null = stored;

  function put(notice: Notice): void {
    byId.set(notice.id, notice);
    list = null;
    shelf.write(PREFIX + notice.id, notice);
  }

  return {
    all: () => (list ??= [...byId.values()]),
    find: (id) => byId.get(id),
    put,
    releaseStops(shipmentIds) {
      for (const notice of byId.values()) {
        const stops = Object.entries(notice.stops ?? {});
        const kept = stops.filter(([id]) => !shipmentIds.has(id));
        if (kept.length < stops.length) put({ ...notice, stops: Object.fromEntries(kept) });
      }
    },
    remove(id) {
      if (!byId.delete(id)) return;
      list = null;
      shelf.write(PREFIX + id, null);
    },
  };
}
