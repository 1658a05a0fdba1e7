import { router } from "expo-router";
import Toast from "react-native-toast-message";

// `navigate`, unlike `push`, opens one screen for a double tap.
export const goTo = {
  stop(id: string): void {
    // "Delivery saved" must not hang over the next customer's name.
    Toast.hide();
    router.navigate(`/run/stop/${id}`);
  },
  outcome: (id: string): void => router.navigate(`/run/outcome/${id}`),
  summary: (): void => router.navigate("/run/summary"),
  debrief: (): void => router.navigate("/run/debrief"),
  todaysRun: (): void => router.dismissTo("/run"),
};
