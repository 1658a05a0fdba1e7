import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const GRANT_READ_URI_PERMISSION = 1;

/** Downloads a file and shows it in the phone's own viewer. */
export async function showDocument(
  url: string,
  headers: Record<string, string>,
  contentType: string,
): Promise<void> {
  // These are other people's identity papers: only the latest one stays in the cache.
  const folder = new Directory(Paths.cache, "viewing");
  if (folder.exists) folder.delete();
  folder.create();
  const target = new File(folder, `document.${contentType.split("/")[1]}`);
  const file = await File.downloadFileAsync(url, target, { headers });
  // The sheet on iOS offers a preview. Android's lists only apps that send, so it is asked to view.
  if (Platform.OS !== "android") return shareAsync(file.uri, { mimeType: contentType });
  await startActivityAsync("android.intent.action.VIEW", {
    data: file.contentUri,
    type: contentType,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch((cause: unknown) => {
    throw new Error("No app on this phone could show it. Install a PDF viewer.", { cause });
  });
}
