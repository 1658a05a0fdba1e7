import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import Notice from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import { cashFrom } from "@/domain/cash";
import { formatRupees } from "@/domain/money";
import type { Handover } from "@/domain/staff";
import { momentLabel } from "@/utils/staffWords";
import CashFigures from "./CashFigures";

interface HandoverResultProps {
  handover: Handover;
  expectedNow: number;
}

export default function HandoverResult({
  handover,
  expectedNow,
}: HandoverResultProps): ReactElement {
  const { expected, counted, flagged, note, underReview, lateProofAt, at } = handover;
  return (
    <>
      <Notice
        tone={flagged ? "danger" : "positive"}
        icon={flagged ? Flag : undefined}
        title={flagged ? "Handover flagged" : "Handover confirmed"}
        message={`Counted on ${momentLabel(at)}.`}
      />
      <CashFigures showCounted counted={counted} {...cashFrom(expected, underReview)} />
      {note ? <Text>Note: {note}</Text> : null}
      {underReview.length > 0 && (
        <Text>
          Under review when it was counted:{" "}
          {underReview
            .map(({ awb, codCollected }) => `${awb} (${formatRupees(codCollected)})`)
            .join(", ")}
        </Text>
      )}
      {lateProofAt && (
        <Notice
          tone="warning"
          title="Proof came or was accepted later"
          message={`That was on ${momentLabel(lateProofAt)}. The figures above stay as confirmed, and expected cash is now ${formatRupees(expectedNow)}.`}
        />
      )}
    </>
  );
}
