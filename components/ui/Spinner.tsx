import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette, type ColorName } from "@/theme";

interface SpinnerProps {
  color?: ColorName;
  size?: "small" | "large";
}

export default function Spinner({ color = "accent", size }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Working" color={usePalette()[color]} size={size} />;
}
