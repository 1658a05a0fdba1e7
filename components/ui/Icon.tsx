import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { usePalette, type ColorName } from "@/theme";

export type Glyph = LucideIcon;

interface IconProps {
  /** From `lucide-react-native/icons/NAME`. The package's index would add 2.8 MB to the app. */
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: the words beside it carry the meaning. */
export default function Icon({ icon: Shape, color = "ink", size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape color={palette[color]} size={size} />
    </View>
  );
}
