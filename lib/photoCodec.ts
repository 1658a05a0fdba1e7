import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

export interface DecodedPhoto {
  /** As it is seen, after the camera's rotation. */
  width: number;
  height: number;
  /** Gives the uri of a temporary JPEG with none of the original's metadata. */
  toJpeg(size: { width: number; height: number }, quality: number): Promise<string>;
  /** A decoded photo is about 50 MB, too much to leave to the garbage collector. */
  close(): void;
}

async function render(
  source: string | ImageRef,
  size?: { width: number; height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  const original = await render(uri);
  return {
    width: original.width,
    height: original.height,
    async toJpeg(size, compress) {
      const image = await render(original, size);
      try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
      } finally {
        image.release();
      }
    },
    close: () => original.release(),
  };
}
