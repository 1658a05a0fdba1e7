import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import Notice from "./Notice";
import type { Tone } from "./tones";

function drawn(tone: Tone): ToastConfig[string] {
  return ({ isVisible, text1, text2 }: ToastConfigParams<unknown>) =>
    isVisible && text1 ? (
      <View aria-live="polite" className="w-full max-w-[640px] px-2">
        <View className="rounded-[13px] border border-outline">
          <Notice tone={tone} title={text1} message={text2} />
        </View>
      </View>
    ) : null;
}

const CONFIG = { success: drawn("positive"), info: drawn("info"), error: drawn("danger") };

export default function Toasts(): ReactElement {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 4} />;
}
