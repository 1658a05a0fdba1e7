import type { ReactElement } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  delivered: number;
  failed: number;
  pending: number;
}

/** Decoration: the counts beside it carry the meaning. */
export default function ProgressBar({
  delivered,
  failed,
  pending,
}: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-sunken">
      <View className="bg-positive" style={{ flexGrow: delivered }} />
      <View className="bg-danger" style={{ flexGrow: failed }} />
      <View style={{ flexGrow: pending }} />
    </View>
  );
}
