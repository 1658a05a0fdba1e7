import Toast from "react-native-toast-message";

export type ToastKind = "success" | "info" | "error";

/** A passing notice. Anything that the user must act on belongs in a Notice. */
export function toast(kind: ToastKind, title: string, detail?: string): void {
  const visibilityTime = kind === "success" ? 2000 : 6000;
  Toast.show({ type: kind, text1: title, text2: detail, visibilityTime });
}
