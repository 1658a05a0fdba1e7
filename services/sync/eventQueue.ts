import type { RiderEvent, SentEvent, Verdict } from "@/domain/events";
import type { OutboxEntry } from "./outbox";

export interface QueuedEvent {
  event: RiderEvent;
  entry: OutboxEntry;
  verdict: Verdict | null;
  next: QueuedEvent | null;
}

export type JudgedEvent = QueuedEvent & { verdict: Verdict };

/** The events of every action, in tap order, until their verdicts are settled. */
export interface EventQueue {
  append(entry: OutboxEntry): void;
  /** The first event without a verdict, after `from` or else from the start. */
  nextUnanswered(from?: QueuedEvent | null): QueuedEvent | null;
  /** Returns false if the event had a verdict already. */
  answer(queued: QueuedEvent, verdict: Verdict): boolean;
  /** Removes the answered events at the front. One that was answered out of turn stays behind. */
  takeAnswered(): JudgedEvent[];
  isEmpty(): boolean;
  /** How many actions it has been given. */
  appended(): number;
}

/** `previous` is the event sent just before. It is named only while it has no verdict. */
export function withAfter(queued: QueuedEvent, previous: QueuedEvent | null): SentEvent {
  return previous && !previous.verdict
    ? { ...queued.event, after: previous.event.clientId }
    : queued.event;
}

function skipAnswered(from: QueuedEvent | null): QueuedEvent | null {
  let queued = from;
  while (queued?.verdict) queued = queued.next;
  return queued;
}

export function createEventQueue(entries: Iterable<OutboxEntry>): EventQueue {
  let first: QueuedEvent | null = null;
  let last: QueuedEvent | null = null;
  let firstUnanswered: QueuedEvent | null = null;
  let appended = 0;

  function append(entry: OutboxEntry): void {
    appended += 1;
    for (const event of entry.action.events?.slice(entry.settled) ?? []) {
      const queued = { event, entry, verdict: null, next: null };
      if (last) last.next = queued;
      last = queued;
      first ??= queued;
      firstUnanswered ??= queued;
    }
  }
  for (const entry of entries) append(entry);

  return {
    append,
    appended: () => appended,
    isEmpty: () => first === null,
    nextUnanswered: (from) => (from ? skipAnswered(from.next) : firstUnanswered),
    answer(queued, verdict) {
      if (queued.verdict) return false;
      queued.verdict = verdict;
      firstUnanswered = skipAnswered(firstUnanswered);
      return true;
    },
    takeAnswered() {
      const taken: JudgedEvent[] = [];
      for (; first?.verdict; first = first.next) taken.push(first as JudgedEvent);
      return taken;
    },
  };
}
