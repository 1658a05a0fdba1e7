import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** Each Screen draws its own header. */
export default function ScreenStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
