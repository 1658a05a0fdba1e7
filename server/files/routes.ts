import { readFile } from "node:fs/promises";
import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "@/server/context";
import { files, users } from "@/server/db/schema";
import type { App } from "@/server/http/access";
import { notFound } from "@/server/http/errors";
import * as field from "@/server/http/fields";
import { pathOf } from "./store";

export function fileRoutes(app: App, context: Context): void {
  app.get(
    "/files/:ref",
    {
      config: { access: ["rider", "staff", "applicant", "operator"] },
      schema: { params: z.object({ ref: field.id }) },
    },
    async ({ params, caller }, reply) => {
      const [found] = await context.database.db
        .select({
          file: files,
          branchId: sql<string | null>`coalesce(${files.branchId}, ${users.branchId})`,
        })
        .from(files)
        .innerJoin(users, eq(users.id, files.ownerId))
        .where(eq(files.ref, params.ref));
      const entitled =
        caller === "operator" ||
        caller?.id === found?.file.ownerId ||
        (caller?.role === "staff" &&
          caller.branchId !== null &&
          caller.branchId === found?.branchId);
      if (!found || !entitled) throw notFound("That file");
      return reply
        .type(found.file.contentType)
        .header("content-security-policy", "sandbox")
        .send(await readFile(pathOf(context, found.file.sha256)));
    },
  );
}
