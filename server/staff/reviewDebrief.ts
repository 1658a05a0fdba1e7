import { eq } from "drizzle-orm";
import type { Debrief } from "@/domain/staff";
import { debriefs } from "@/server/db/schema";
import type { Member } from "@/server/http/access";
import { HttpError, notFound } from "@/server/http/errors";
import type { Ledger } from "@/server/ledger/ledger";
import { lockRiders } from "@/server/ledger/locks";
import { branchRun } from "./branchRun";

/** `readVersion` is the `submittedAt` that was read, so that words added since are not passed unread. */
export async function reviewDebrief(
  ledger: Ledger,
  staff: Member,
  debriefId: string,
  readVersion?: string,
): Promise<Debrief> {
  const { tx } = ledger;
  const theDebrief = eq(debriefs.id, debriefId);
  const [found] = await tx.select({ runId: debriefs.runId }).from(debriefs).where(theDebrief);
  const run = await branchRun(tx, staff, found?.runId, "That debrief");
  await lockRiders(tx, [run.riderId]);
  const [debrief] = await tx.select().from(debriefs).where(theDebrief);
  if (!debrief) throw notFound("That debrief");
  if (debrief.reviewed) return debrief;
  if (readVersion && readVersion !== debrief.submittedAt)
    throw new HttpError(
      409,
      "debrief_changed",
      "The rider has added to this debrief. Read it again.",
    );

  const review = { reviewed: true, reviewedBy: staff.id };
  await tx.update(debriefs).set(review).where(theDebrief);
  ledger.announce(run, { kind: "debrief", runId: run.id, debriefId, reviewed: true });
  return { ...debrief, ...review };
}
