import type { ReactElement } from "react";
import { View } from "react-native";
import Text, { type TextColor } from "./Text";

interface StatProps {
  label: string;
  value: string | number;
  color?: TextColor;
  className?: string;
}

export default function Stat({ label, value, color, className }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className={className}>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
