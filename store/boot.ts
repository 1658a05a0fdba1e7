// Wires the stores to the device, once for the process and with no view.
import { addNetworkStateListener } from "expo-network";
import { fileVault } from "@/lib/fileVault";
import { keepAppOffline } from "@/lib/offlineCopy";
import { isInForeground, onForeground, onOutboxClaimed } from "@/lib/presence";
import { reportError } from "@/lib/report";
import { currentEngine } from "@/services/engineHost";
import { onTrackedFixes } from "@/services/runTracker";
import { useSessionStore } from "./sessionStore";
import { activeEngine, restIfUnclaimed, useSyncStore } from "./syncStore";
import { matchTrackingToRun, pingFrom, startedRunId } from "./tracking";

const SWEEP_DELAY_MS = 15_000;

const session = useSessionStore.getState;
const restored = session().restore();

async function resume(): Promise<void> {
  await restored;
  if (session().user) activeEngine().wake();
  await Promise.all([matchTrackingToRun(), session().reloadUser()]);
}

onTrackedFixes(async (fixes) => {
  await restored;
  if (session().user && !session().token) await session().restore();
  await pingFrom(fixes);
});

let trackedRun: string | null = null;
useSyncStore.subscribe(() => {
  if (startedRunId() === trackedRun) return;
  trackedRun = startedRunId();
  void matchTrackingToRun();
});

addNetworkStateListener(({ isConnected }) => {
  if (isConnected === false) return currentEngine()?.networkLost();
  currentEngine()?.wake();
  if (isInForeground()) void session().reloadUser();
});

onOutboxClaimed(restIfUnclaimed);
onForeground(() => void resume().catch(reportError));
if (isInForeground()) resume().catch(reportError);

// Later, so that it does not slow the first screen.
setTimeout(() => void fileVault.sweep().catch(reportError), SWEEP_DELAY_MS);
keepAppOffline();
