import { router } from "expo-router";

// `navigate`, unlike `push`, opens one screen for a double tap.
export const goTo = {
  stop: (id: string): void => router.navigate(`/run/stop/${id}`),
  outcome: (id: string): void => router.navigate(`/run/outcome/${id}`),
  summary: (): void => router.navigate("/run/summary"),
  debrief: (): void => router.navigate("/run/debrief"),
  todaysRun: (): void => router.dismissTo("/run"),
};
