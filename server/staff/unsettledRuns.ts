import { sql } from "drizzle-orm";
import type { UnsettledRun, UnsettledRuns } from "@/domain/staff";
import type { Db } from "@/server/db/database";
import { selectRows } from "@/server/db/sets";
import { RUN_FIGURES, toBoardRun } from "@/server/feed/board";

type Row = Omit<UnsettledRun, "run"> & { total: number; run: Parameters<typeof toBoardRun>[0] };

/**
 * Runs before `today` that wait for a handover, a debrief's review or a decision on proof. A run that
 * never started counts while it holds parcels. Each part reads an index of unfinished work only,
 * so settled history costs nothing.
 */
export async function unsettledRuns(
  db: Db,
  branchId: string,
  today: string,
  limit: number,
): Promise<UnsettledRuns> {
  const rows = await selectRows<Row>(
    db,
    sql`with waiting as (
        select id from runs r
        where branch_id = ${branchId} and date < ${today} and not handed_over
          and (started_at is not null or (select true from shipments where run_id = r.id limit 1))
        union select run_id from debriefs where not reviewed
        union select run_id from claims where state = 'open'),
      page as (
        select r.*, u.name, count(*) over ()::int as total from waiting w,
          lateral (select id, rider_id, branch_id, date, status, assigned_at from runs where id = w.id limit 1) r,
          lateral (select name from users where id = r.rider_id limit 1) u
        where r.branch_id = ${branchId} and r.date < ${today}
        order by r.date desc, u.name, r.id limit ${limit})
      select rider_id as "riderId", name as "riderName", total, ${RUN_FIGURES} as run
      from page r order by r.date desc, r.name, r.id`,
  );
  return {
    total: rows[0]?.total ?? 0,
    runs: rows.map(({ riderId, riderName, run }) => ({ riderId, riderName, run: toBoardRun(run) })),
  };
}
