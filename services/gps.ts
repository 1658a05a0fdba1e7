import * as Location from "expo-location";
import type { Fix } from "@/domain/track";

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return { lat, lng, accuracy, at: new Date(timestamp).toISOString() };
}

export const gps = {
  isAllowed: async (): Promise<boolean> => (await Location.getForegroundPermissionsAsync()).granted,
  ask: async (): Promise<boolean> => (await Location.requestForegroundPermissionsAsync()).granted,
  async last(): Promise<Fix | null> {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },
  /** May take as long as it likes. */
  async read(): Promise<Fix> {
    // The settings dialog would cover the form that is being saved.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return toFix(await Location.getCurrentPositionAsync(options));
  },
};
