import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import StateView from "@/components/ui/StateView";

export default function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  // A crash during launch would otherwise stay hidden behind the splash.
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <View className="flex-1 bg-canvas">
      <StateView
        state="error"
        title="Something went wrong"
        message={`What you saved is still on this phone.\n${error.message}`}
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </View>
  );
}
