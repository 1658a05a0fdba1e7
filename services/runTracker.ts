import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { type Fix, PING_INTERVAL_MS } from "@/domain/track";
import { reportError } from "@/lib/report";
import { PALETTES } from "@/theme/colors";
import { gps, toFix } from "./gps";

// The system remembers this name across app updates.
const TASK = "run-location";

/** Call while the bundle loads: the system may start the app for this alone, with no views. */
export function onTrackedFixes(handle: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] }>(
    TASK,
    async ({ data, error }) => {
      if (error) reportError(error);
      await handle(data?.locations?.map(toFix) ?? []);
    },
  );
}

/**
 * Only in the foreground. Repeating it is safe, and needed: Android may restore the task without
 * its interval, and starts nothing if location was switched off at the time.
 */
export async function startTracking(): Promise<void> {
  if (!(await gps.isAllowed())) return;
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: PING_INTERVAL_MS,
    // A rider who waits at a gate must not look stalled.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: "Run in progress",
      notificationBody: "Your branch sees your location until you close the day.",
      notificationColor: PALETTES.light.accent,
    },
  });
}

export async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
