import type { ReactElement } from "react";
import { View } from "react-native";
import Choice from "@/components/ui/Choice";
import Labelled from "@/components/ui/Labelled";
import Notice from "@/components/ui/Notice";
import OptionGroup, { optionsOf } from "@/components/ui/OptionGroup";
import { FAIL_REASON_LABELS } from "@/constants/labels";
import { canReattempt, MAX_ATTEMPTS } from "@/domain/transitions";
import type { OutcomeFieldsProps } from "./outcomeFields";

const REASONS = optionsOf(FAIL_REASON_LABELS);

export default function FailedFields({
  draft,
  problems,
  edit,
  mark,
}: OutcomeFieldsProps): ReactElement {
  const { attempt } = draft.stop;
  return (
    <>
      <View ref={mark("reason")} collapsable={false}>
        <OptionGroup
          label="Reason"
          layout="chips"
          options={REASONS}
          value={draft.reason}
          onChange={(reason) => edit({ reason })}
          error={problems.reason}
        />
      </View>
      {canReattempt({ status: "failed", attempt }) ? (
        <Labelled label={`Attempt ${attempt} of ${MAX_ATTEMPTS}`}>
          <Choice
            label="Reattempt today"
            detail="The stop stays open and comes up again after the others."
            checked={draft.reattempt}
            onPress={() => edit({ reattempt: !draft.reattempt })}
          />
        </Labelled>
      ) : (
        <Notice title="This is the last attempt today" message="Return the parcel to the branch." />
      )}
    </>
  );
}
