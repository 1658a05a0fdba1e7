import { useEffect } from "react";
import { useDraftStore } from "@/store/draftStore";
import { recoverOutcomePhoto } from "@/store/outcomeActions";
import { useSyncStore } from "@/store/syncStore";
import { attempt } from "@/utils/attempt";
import { goTo } from "@/utils/goTo";

/** At launch, returns to a form that the camera interrupted. For each new run, clears old drafts. */
export function useDraftUpkeep(): void {
  const runId = useSyncStore((sync) => sync.snapshot?.run?.id);
  useEffect(() => {
    // The photo first: it may be all that makes its draft worth keeping.
    void attempt("Could not recover the last photo", async () => {
      const stopId = await recoverOutcomePhoto();
      if (stopId) goTo.outcome(stopId);
      const { snapshot } = useSyncStore.getState();
      if (runId && snapshot) useDraftStore.getState().prune(snapshot);
    });
  }, [runId]);
}
