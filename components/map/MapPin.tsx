import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { FONTS, usePalette } from "@/theme";
import type { Pin } from "./mapTypes";
import { PIN_RADIUS } from "./sketchLayout";

/** The next stop is filled; the others are rings. */
export default function MapPin({ pin }: { pin: Pin }): ReactElement {
  const palette = usePalette();
  const color = palette[pin.color];
  return (
    <View
      className="items-center justify-center rounded-full border-2"
      style={{
        minWidth: 2 * PIN_RADIUS,
        height: 2 * PIN_RADIUS,
        borderColor: color,
        backgroundColor: pin.next ? color : palette.surface,
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: FONTS.figure,
          fontSize: 14,
          color: pin.next ? palette.onAccent : palette.ink,
        }}
      >
        {pin.number}
      </Text>
    </View>
  );
}
