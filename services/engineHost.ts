import { fileVault } from "@/lib/fileVault";
import { newId } from "@/lib/ids";
import { reportError } from "@/lib/report";
import { serverUrl } from "@/lib/serverUrl";
import { openShelf } from "@/lib/shelf";
import type { SavedSession } from "./savedSession";
import { createSyncEngine } from "./sync/engine";
import { openSocket } from "./sync/socket";
import type { SyncEngine } from "./sync/types";

// One for the process: the screens and the background task must never write the outbox side by side.
let engine: SyncEngine | null = null;

export const currentEngine = (): SyncEngine | null => engine;

export function closeEngine(): void {
  engine?.stop();
  engine = null;
}

/** Reads the user's outbox, in place of any engine before it. Nothing is sent yet. */
export function openEngine({ user, token }: SavedSession, onUnauthorized: () => void): SyncEngine {
  closeEngine();
  engine = createSyncEngine({
    user,
    token: token ?? "",
    baseUrl: serverUrl(),
    shelf: openShelf("outbox"),
    vault: fileVault,
    newId,
    openSocket,
    onUnauthorized,
    onError: reportError,
  });
  return engine;
}
