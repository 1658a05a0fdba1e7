import { paintInk } from "./signatureCanvas";
import { EXPORT_SCALE } from "./signatureInk";

export async function inkToPng(pathData: string): Promise<Uint8Array> {
  const canvas = document.createElement("canvas");
  paintInk(canvas, pathData, EXPORT_SCALE);
  // `toBlob` waits for an idle moment, which can take seconds on a busy phone.
  const base64 = canvas.toDataURL("image/png").split(",")[1] ?? "";
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}
