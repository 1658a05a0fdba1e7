import { Stack, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

function Layer({ children }: { children: ReactElement }): ReactElement {
  return <View className={useIsFocused() ? "flex-1" : "invisible flex-1"}>{children}</View>;
}

const inLayer = ({ children }: { children: ReactElement }): ReactElement => (
  <Layer>{children}</Layer>
);

// The usual stack gives a covered screen `display: none`. FlashList then measures every row as
// empty and loses its place. Under a transparent one, a screen keeps its layout.
export default function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: "transparentModal" }}
      screenLayout={inLayer}
    />
  );
}
