import type { Stroke } from "@/domain/proof";
import { fileVault } from "@/lib/fileVault";
import { inkToPng } from "@/lib/signatureImage";
import { inkPath } from "@/lib/signatureInk";

/** Draws the strokes as a PNG and gives its name in the vault. */
export async function saveSignature(strokes: readonly Stroke[]): Promise<string> {
  return fileVault.keepBytes(await inkToPng(inkPath(strokes)), "png");
}
