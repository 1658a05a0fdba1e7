import type { ImageURISource } from "react-native";

export interface RemoteImage {
  source: ImageURISource;
  release(): void;
}

export async function openRemoteImage(
  uri: string,
  headers: Record<string, string>,
): Promise<RemoteImage> {
  return { source: { uri, headers }, release: () => undefined };
}
