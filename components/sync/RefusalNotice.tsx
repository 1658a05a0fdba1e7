import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import type { Refusal } from "@/services/sync/types";
import { useSyncStore } from "@/store/syncStore";
import { attempt } from "@/utils/attempt";

export default function RefusalNotice({ refusal }: { refusal: Refusal }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { dismissRefusal, retryRefusal, discardProof } = useSyncStore();
  const dismiss = (): void =>
    void attempt("Could not dismiss it", () => dismissRefusal(refusal.id));
  const discard = (): void => void attempt("Could not delete it", () => discardProof(refusal.id));
  const retry = (): void => void attempt("Could not send it", () => retryRefusal(refusal.id));
  return (
    <Notice tone="danger" title={refusal.label} message={refusal.message}>
      {refusal.holdsProof ? (
        <>
          <Text variant="label">
            {asking
              ? "This phone has the only copy. Once deleted, it cannot be brought back."
              : "The server did not store this. It is still on this phone: show it to your branch."}
          </Text>
          {refusal.code !== "unreadable" && (
            <Button size="compact" label="Try again" onPress={retry} />
          )}
          <Button
            size="compact"
            variant="secondary"
            label={asking ? "Keep it" : "Delete from phone"}
            onPress={() => setAsking(!asking)}
          />
          {asking && (
            <Button size="compact" variant="danger" label="Delete for good" onPress={discard} />
          )}
        </>
      ) : (
        <>
          {refusal.kind === "outcome" && refusal.code !== "file_missing" && (
            <Text variant="caption">Any proof and cash you recorded are kept for your branch.</Text>
          )}
          <Button size="compact" variant="secondary" label="Dismiss" onPress={dismiss} />
        </>
      )}
    </Notice>
  );
}
