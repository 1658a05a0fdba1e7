import { SEND_WINDOW, type Verdict } from "@/domain/events";
import { ApiError, foreignReply, isJsonObject } from "@/services/api";
import type { SyncContext } from "./context";
import { withAfter, type EventQueue, type QueuedEvent } from "./eventQueue";
import { createLane, type Lane } from "./lane";
import type { Link } from "./link";
import { createAlarm, createBackoff } from "./timing";

export interface EventSender extends Lane {
  /** What was sent on the last connection will not be answered. */
  linkChanged(): void;
}

export const DEAD_LINK_MS = 10_000;
// Acks arrive one by one. Settling them together keeps a backlog to a few storage writes.
const SETTLE_AFTER_MS = 250;
const NOT_STORED = "The server could not store this yet.";

/**
 * A round sends each unanswered event once. After a `retry`, all behind it get `retry` too, so
 * the round halts, its acks run out, and the next one starts from the front.
 */
interface Round {
  lastSent: QueuedEvent | null;
  inFlight: Set<QueuedEvent>;
  halted: boolean;
  advanced: boolean;
}

function newRound(): Round {
  return { lastSent: null, inFlight: new Set(), halted: false, advanced: false };
}

function verdictIn(ack: unknown): Verdict | null {
  const isFinal = isJsonObject(ack) && (ack.result === "applied" || ack.result === "rejected");
  return isFinal ? (ack as Verdict) : null;
}

/** Pipelines events on the socket, and posts them when it is down. `settle` stores the verdicts. */
export function createEventSender(
  context: SyncContext,
  queue: EventQueue,
  link: Link,
  settle: () => void,
): EventSender {
  const backoff = createBackoff(context.clock);
  const silence = createAlarm(context.clock);
  const settling = createAlarm(context.clock);
  let round = newRound();

  function settleNow(): void {
    settling.clear();
    settle();
  }

  function awaitAck(): void {
    silence.set(DEAD_LINK_MS, link.drop);
  }

  function fillWindow(): void {
    if (link.state() !== "up" || backoff.isWaiting()) return;
    while (!round.halted && round.inFlight.size < SEND_WINDOW) {
      const queued = queue.nextUnanswered(round.lastSent);
      if (!queued) return;
      const { type, ...payload } = withAfter(queued, round.lastSent);
      const sentIn = round;
      round.lastSent = queued;
      round.inFlight.add(queued);
      if (!silence.isSet()) awaitAck();
      link.emit(type, payload, (ack) => {
        if (sentIn === round && round.inFlight.delete(queued)) onAck(queued, verdictIn(ack));
      });
    }
  }

  function onAck(queued: QueuedEvent, verdict: Verdict | null): void {
    if (verdict) {
      queue.answer(queued, verdict);
      round.advanced = true;
      backoff.reset();
    } else if (!queued.verdict) {
      round.halted = true;
    }
    fillWindow();
    if (round.inFlight.size > 0) {
      awaitAck();
      if (settling.isSet()) return;
      return settling.set(SETTLE_AFTER_MS, () => {
        settle();
        context.changed();
      });
    }
    if (round.halted && !round.advanced) backoff.fail(NOT_STORED, context.changed);
    endRound();
    context.changed();
  }

  function endRound(): void {
    round = newRound();
    silence.clear();
    settleNow();
  }

  async function post(signal: AbortSignal): Promise<void> {
    const batch: QueuedEvent[] = [];
    let next = queue.nextUnanswered();
    for (; next && batch.length < SEND_WINDOW; next = queue.nextUnanswered(next)) batch.push(next);
    const events = batch.map((queued, index) => withAfter(queued, batch[index - 1] ?? null));

    const { acks } = await context.api.post<{ acks?: unknown }>("/events", { events }, { signal });
    if (signal.aborted) return;
    if (!Array.isArray(acks) || acks.length !== batch.length) throw foreignReply();
    batch.forEach((queued, index) => {
      const verdict = verdictIn(acks[index]);
      if (verdict) queue.answer(queued, verdict);
    });
    settleNow();
    if (!batch[0]?.verdict) throw new ApiError(503, "retry", NOT_STORED);
  }

  const http = createLane(context, {
    isDue: (draining) => (draining || link.state() === "down") && queue.nextUnanswered() !== null,
    send: post,
  });

  return {
    nudge() {
      fillWindow();
      http.nudge();
    },
    wake() {
      backoff.skip();
      http.wake();
    },
    async drain() {
      settleNow();
      await http.drain();
    },
    linkChanged() {
      backoff.reset();
      endRound();
    },
    isBusy: () => !queue.isEmpty() && (round.inFlight.size > 0 || http.isBusy()),
    trouble: () => (link.state() === "up" ? backoff.trouble() : http.trouble()),
    stop() {
      http.stop();
      backoff.reset();
      endRound();
    },
  };
}
