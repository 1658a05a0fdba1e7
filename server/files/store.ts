import { hash } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileTypeFromBuffer } from "file-type";
import { LIMITS } from "@/domain/limits";
import type { Context } from "@/server/context";
import type { Db } from "@/server/db/database";
import { files } from "@/server/db/schema";
import type { App } from "@/server/http/access";
import { HttpError } from "@/server/http/errors";
import { syncPath, writeDurably } from "@/server/util/disk";

const KIND_NAMES = { "image/jpeg": "JPEG", "image/png": "PNG", "application/pdf": "PDF" } as const;
export type FileKind = keyof typeof KIND_NAMES;
export const IMAGE_KINDS: readonly FileKind[] = ["image/jpeg", "image/png"];

export type SavedBytes = Pick<typeof files.$inferInsert, "sha256" | "contentType" | "size">;

export function pathOf({ filesDir }: Context, sha256: string): string {
  return join(filesDir, sha256.slice(0, 2), sha256);
}

/** Routes added inside take any body as a Buffer, up to the file limit, whatever it claims to be. */
export async function withRawBodies(app: App, addRoutes: (scope: App) => void): Promise<void> {
  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) =>
      done(null, body),
    );
    scope.addHook("onRoute", (route) => {
      route.bodyLimit = LIMITS.fileBytes;
    });
    addRoutes(scope);
  });
}

/** Checks a body's kind by its content and puts it on disk. Named by content, so repeats add nothing. */
export async function saveBytes(
  context: Context,
  body: unknown,
  kinds: readonly FileKind[],
): Promise<SavedBytes> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  // The first bytes settle these kinds; given more, the library would unpack archives to name them.
  const found = await fileTypeFromBuffer(bytes.subarray(0, 4100));
  const contentType = kinds.find((kind) => kind === found?.mime);
  if (!contentType) {
    const names = new Intl.ListFormat("en-GB", { type: "disjunction" }).format(
      kinds.map((kind) => KIND_NAMES[kind]),
    );
    throw new HttpError(415, "unsupported_type", `The file must be a ${names}.`);
  }
  const sha256 = hash("sha256", bytes);
  const path = pathOf(context, sha256);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  // Even if the folder was there: the upload that made it may not have synced it yet.
  await syncPath(context.filesDir);
  await writeDurably(path, bytes);
  return { sha256, contentType, size: bytes.length };
}

/** Makes saved bytes reachable, and returns their ref. */
export async function recordFile(
  tx: Db,
  file: Omit<typeof files.$inferInsert, "ref">,
): Promise<string> {
  const ref = crypto.randomUUID();
  await tx.insert(files).values({ ...file, ref });
  return ref;
}
