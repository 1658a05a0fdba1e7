import type { ImageURISource } from "react-native";
import { openRemoteImage } from "./remoteImage";

const KEPT_MS = 10 * 60_000;

/** Shows a file in a new tab. */
export async function showDocument(url: string, headers: Record<string, string>): Promise<void> {
  // Opened before the download, while the browser still counts it as the user's click.
  const tab = window.open();
  if (!tab) throw new Error("Allow pop-ups for this site, then try again.");
  try {
    const { source, release } = await openRemoteImage(url, headers);
    tab.location.href = (source as ImageURISource).uri!;
    setTimeout(release, KEPT_MS);
  } catch (error) {
    tab.close();
    throw error;
  }
}
