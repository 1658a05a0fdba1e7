import { useShallow } from "zustand/react/shallow";
import type { OutcomeDraft } from "@/store/draftShelf";
import { useDraftStore } from "@/store/draftStore";
import { isStranded } from "@/utils/outcomeDraft";
import { useStops } from "./useRun";

export function useStrandedDrafts(): OutcomeDraft[] {
  const stops = useStops();
  return useDraftStore(
    useShallow(({ outcomes }) =>
      Object.values(outcomes).filter((draft) =>
        isStranded(
          draft,
          stops.find((stop) => stop.id === draft.stop.id),
        ),
      ),
    ),
  );
}
