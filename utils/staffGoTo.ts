import { router } from "expo-router";

export const runPath = (runId: string): `/staff/run/${string}` => `/staff/run/${runId}`;

export const staffGoTo = {
  earlierDays: (): void => router.navigate("/staff/earlier"),
  applications: (): void => router.navigate("/staff/applications"),
  run: (runId: string): void => router.navigate(runPath(runId)),
  // From one run to another, where `navigate` would take the first one's place.
  nextRun: (runId: string): void => router.push(runPath(runId)),
  backToRun: (runId: string): void => router.dismissTo(runPath(runId)),
  reassign: (runId: string): void => router.navigate(`${runPath(runId)}/reassign`),
  handover: (runId: string): void => router.navigate(`${runPath(runId)}/handover`),
  debrief: (runId: string): void => router.navigate(`${runPath(runId)}/debrief`),
  stop: (runId: string, shipmentId: string): void =>
    router.navigate(`${runPath(runId)}/stop/${shipmentId}`),
};
