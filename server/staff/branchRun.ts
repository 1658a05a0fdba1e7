import { and, eq } from "drizzle-orm";
import type { Db } from "@/server/db/database";
import { runs } from "@/server/db/schema";
import type { Member } from "@/server/http/access";
import { notFound } from "@/server/http/errors";
import type { RunRow } from "@/server/runs/runs";

/** The door to everything of a run. To staff of another branch, `what` does not exist. */
export async function branchRun(
  db: Db,
  staff: Member,
  runId: string | undefined,
  what = "That run",
): Promise<RunRow> {
  const [run] = runId
    ? await db
        .select()
        .from(runs)
        .where(and(eq(runs.id, runId), eq(runs.branchId, staff.branchId)))
    : [];
  if (!run) throw notFound(what);
  return run;
}
