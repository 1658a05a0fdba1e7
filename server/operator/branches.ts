import { eq, getTableColumns } from "drizzle-orm";
import { z } from "zod";
import type { Branch } from "@/domain/account";
import { LIMITS } from "@/domain/limits";
import type { Context } from "@/server/context";
import { branches, feedHeads } from "@/server/db/schema";
import type { App } from "@/server/http/access";
import * as field from "@/server/http/fields";

export interface ListedBranch extends Branch {
  /** The last `seq` of its feed. */
  feedSeq: number;
}

const newBranch = z.object({ name: field.filledText(LIMITS.name), lat: field.lat, lng: field.lng });

export function branchRoutes(app: App, { database: { db } }: Context): void {
  const config = { access: ["operator"] } as const;

  app.post("/admin/branches", { config, schema: { body: newBranch } }, async ({ body }) => {
    const [branch] = await db.insert(branches).values(body).returning();
    return { branch };
  });

  app.get("/admin/branches", { config }, async (): Promise<{ branches: ListedBranch[] }> => {
    const rows = await db
      .select({ ...getTableColumns(branches), feedSeq: feedHeads.seq })
      .from(branches)
      .leftJoin(feedHeads, eq(feedHeads.branchId, branches.id))
      .orderBy(branches.name, branches.id);
    return { branches: rows.map((row) => ({ ...row, feedSeq: row.feedSeq ?? 0 })) };
  });
}
