import { fileStore } from "@/lib/fileStore";
import { decodePhoto } from "@/lib/photoCodec";

const MOST_BYTES = 240_000;
// Quality goes before pixels, which is what keeps a label's small print readable.
const STEPS = [
  { longEdge: 1600, quality: 0.7 },
  { longEdge: 1600, quality: 0.55 },
  { longEdge: 1600, quality: 0.4 },
  { longEdge: 1280, quality: 0.4 },
  { longEdge: 1280, quality: 0.25 },
];

/** Gives the uri of a temporary JPEG of about 200 KB. */
export async function compressPhoto(uri: string): Promise<string> {
  const photo = await decodePhoto(uri);
  let jpeg = "";
  try {
    for (const { longEdge, quality } of STEPS) {
      if (jpeg) fileStore.discardTemporary(jpeg);
      const scale = Math.min(1, longEdge / Math.max(photo.width, photo.height));
      const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
      jpeg = await photo.toJpeg({ width: side(photo.width), height: side(photo.height) }, quality);
      if ((await fileStore.temporarySize(jpeg)) <= MOST_BYTES) break;
    }
    return jpeg;
  } finally {
    photo.close();
  }
}
