import Eraser from "lucide-react-native/icons/eraser";
import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Field from "@/components/ui/Field";
import Labelled from "@/components/ui/Labelled";
import OptionGroup from "@/components/ui/OptionGroup";
import Text from "@/components/ui/Text";
import { LIMITS } from "@/domain/limits";
import { formatRupees } from "@/domain/money";
import type { OutcomeFieldsProps } from "./outcomeFields";
import SignaturePad from "./SignaturePad";

const SELF = "Self";
const RELATIONS = [SELF, "Family", "Neighbour", "Security", "Colleague", "Other"].map((value) => ({
  value,
  label: value,
}));

interface DeliveredFieldsProps extends OutcomeFieldsProps {
  onSigning: (signing: boolean) => void;
}

export default function DeliveredFields({
  draft,
  problems,
  edit,
  mark,
  onSigning,
}: DeliveredFieldsProps): ReactElement {
  const { customerName, codAmount } = draft.stop;

  // "Self" fills in the customer's name. A name that the rider typed is never touched.
  function chooseRelation(relation: string): void {
    const filled = draft.relation === SELF && draft.receiverName === customerName;
    if (draft.receiverName && !filled) edit({ relation });
    else edit({ relation, receiverName: relation === SELF ? customerName : "" });
  }

  return (
    <>
      {codAmount > 0 && (
        <View ref={mark("cash")} collapsable={false}>
          <Card className="p-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="strong">Cash to collect</Text>
              <Text variant="figure" color="warning">
                {formatRupees(codAmount)}
              </Text>
            </View>
            <Field
              label="Amount received"
              prefix="₹"
              inputMode="decimal"
              maxLength={16}
              value={draft.cashTyped}
              onChangeText={(cashTyped) => edit({ cashTyped })}
              error={problems.cash}
            />
          </Card>
        </View>
      )}
      <View ref={mark("relation")} collapsable={false}>
        <OptionGroup
          label="Relationship to the customer"
          layout="chips"
          options={RELATIONS}
          value={draft.relation}
          onChange={chooseRelation}
          error={problems.relation}
        />
      </View>
      <View ref={mark("receiverName")} collapsable={false}>
        <Field
          label="Receiver name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.name}
          value={draft.receiverName}
          onChangeText={(receiverName) => edit({ receiverName })}
          error={problems.receiverName}
        />
      </View>
      <View ref={mark("signature")} collapsable={false}>
        <Labelled label="Signature" error={problems.signature}>
          <SignaturePad
            strokes={draft.strokes}
            onChange={(strokes) => edit({ strokes })}
            onDrawingChange={onSigning}
          />
          <View className="min-h-12 flex-row items-center gap-2">
            <Text variant="caption" color="muted" className="flex-1">
              The receiver signs with a finger to confirm delivery.
            </Text>
            {draft.strokes.length > 0 && (
              <Button
                variant="ghost"
                size="compact"
                icon={Eraser}
                label="Clear"
                aria-label="Clear signature"
                onPress={() => edit({ strokes: [] })}
              />
            )}
          </View>
        </Labelled>
      </View>
    </>
  );
}
