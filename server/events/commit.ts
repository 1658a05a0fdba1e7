import type { Verdict } from "@/domain/events";
import type { Context } from "@/server/context";
import { verdicts } from "@/server/db/schema";
import { insertAll } from "@/server/db/sets";
import { withLedger } from "@/server/ledger/ledger";
import { lockRiders } from "@/server/ledger/locks";
import { openClaimsFor, type RejectedDelivery } from "./claims";
import { judge } from "./judge";
import { loadFacts, type PastVerdict, type Submission } from "./load";
import { outcomeOf } from "./read";

export type Answer = Verdict | { result: "retry" };
export const RETRY = { result: "retry" } as const;

const REUSED: PastVerdict = {
  contentHash: "",
  entry: null,
  code: "invalid",
  message: "clientId: It was already used for a different event",
};

function answerFor(verdict: PastVerdict | null): Answer {
  if (!verdict) return RETRY;
  if (verdict.entry) return { result: "applied", seq: verdict.entry.seq };
  return { result: "rejected", code: verdict.code ?? "invalid", message: verdict.message ?? "" };
}

/**
 * Judges events of any number of riders, in the order given, in one transaction.
 * The answers, one for each, exist only after the commit.
 */
export async function commitEvents(
  context: Context,
  batch: readonly Submission[],
): Promise<Answer[]> {
  const settled = await withLedger(context, async (ledger) => {
    const riders = await lockRiders(
      ledger.tx,
      [...new Set(batch.map((item) => item.riderId))],
      ledger.now,
    );
    const facts = await loadFacts(ledger.tx, batch);
    const rows: (() => typeof verdicts.$inferInsert)[] = [];
    const rejectedDeliveries: RejectedDelivery[] = [];

    const settle = (submission: Submission): PastVerdict | null => {
      const { riderId, arrival } = submission;
      const { clientId, after, contentHash, event } = arrival;
      // A suspended rider's phone keeps its queue.
      if (riders.get(riderId)?.status !== "active") return null;
      const first = facts.verdicts.get(riderId + clientId);
      if (first) return first.contentHash === contentHash ? first : REUSED;
      if (after && !facts.verdicts.has(riderId + after)) return null;
      if (event?.type === "run" && event.action === "close" && facts.filling.has(event.runId))
        return null;

      const judgement = judge(ledger, facts, submission);
      const applied = "entry" in judgement ? judgement : null;
      const rejection = "entry" in judgement ? null : judgement;
      const verdict = {
        contentHash,
        entry: applied?.entry ?? null,
        code: rejection?.code ?? null,
        message: rejection?.message ?? null,
      };
      facts.verdicts.set(riderId + clientId, verdict);
      const outcome = outcomeOf(arrival);
      if (rejection && outcome?.to === "delivered")
        rejectedDeliveries.push({ ...outcome, ...rejection, riderId, clientId });
      rows.push(() => ({
        userId: riderId,
        clientId,
        contentHash,
        seq: verdict.entry?.seq ?? null,
        code: verdict.code,
        message: verdict.message,
        payload: rejection && arrival.content,
        outcome: outcome?.to ?? null,
        shipmentId: outcome?.shipmentId ?? null,
        runId: (outcome && applied?.runId) ?? null,
      }));
      return verdict;
    };

    const results = batch.map(settle);
    await openClaimsFor(ledger, rejectedDeliveries);
    if (rows.length > 0)
      ledger.writeLast(() =>
        insertAll(
          verdicts,
          rows.map((row) => row()),
        ),
      );
    return results;
  });
  return settled.map(answerFor);
}
