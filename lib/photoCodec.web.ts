import type { DecodedPhoto } from "./photoCodec";

// expo-image-manipulator's web module resizes in JavaScript and makes a full-size PNG at each step.
export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: original.width,
    height: original.height,
    async toJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext("2d");
      if (!pen) throw new Error("The browser has no memory left for a canvas.");
      // JPEG would turn transparency black.
      pen.fillStyle = "white";
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = "high";
      pen.drawImage(original, 0, 0, width, height);
      return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality }));
    },
    close: () => original.close(),
  };
}
