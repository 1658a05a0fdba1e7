import { readFileSync } from "node:fs";
import { phone } from "./phone";

export const kit = (globalThis as any).CanvasKit;

/** Stands in for Skia's native half only: the library's own JavaScript runs above it. */
export function installSkia() {
  const { JsiSkApi } = require("@shopify/react-native-skia/src/skia/web");
  const SkiaViewApi = {
    setJsiProperty(_view: number, _name: string, picture: any) {
      phone.skiaPicture = picture.ref;
    },
  };
  Object.assign(globalThis, { SkiaApi: JsiSkApi(kit), SkiaViewApi });
  return {};
}

/** What the latest Skia view shows, on white. */
export const skiaViewPixels = (width: number, height: number) =>
  pixelsOf(
    jpeg(width, height, (canvas) => {
      canvas.clear(kit.WHITE);
      canvas.drawPicture(phone.skiaPicture);
    }),
  );

let serial = 0;

function jpeg(width: number, height: number, draw: (canvas: any) => void): Uint8Array {
  const surface = kit.MakeSurface(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(kit.ImageFormat.JPEG, 95);
  image.delete();
  surface.dispose();
  return bytes;
}

/** Small, and different each time. */
export const plainPicture = () =>
  jpeg(64, 48, (canvas) => canvas.clear(kit.Color((++serial * 40) % 256, 120, 90)));

export function pixelsOf(bytes: Uint8Array) {
  const image = kit.MakeImageFromEncoded(bytes);
  const [width, height] = [image.width(), image.height()];
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Unpremul,
    colorSpace: kit.ColorSpace.SRGB,
  });
  image.delete();
  const rgbaAt = (x: number, y: number): number[] => {
    const start = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...data.slice(start, start + 4)];
  };
  return { width, height, rgbaAt };
}

/** Bars of 0.5 mm on a 10 cm label that takes a quarter of the frame's width. */
export const BARCODE = {
  left: 1560,
  top: 1620,
  barWidth: 5,
  bars: Array.from({ length: 170 }, (_, index) => (index * index + (index >> 2)) % 3 !== 1),
};

/** 12 megapixels: a labelled carton on rough ground, with a camera's grain. */
export function doorstepPhoto() {
  return jpeg(4000, 3000, (canvas) => {
    const paint = new kit.Paint();
    const fill = (color: string, ...box: number[]) => {
      paint.setColor(kit.parseColorString(color));
      canvas.drawRect(kit.XYWHRect(...box), paint);
    };
    const texture = (frequency: number, octaves: number, alpha: number) => {
      const tile = kit.MakeSurface(700, 700);
      const rough = new kit.Paint();
      rough.setShader(kit.Shader.MakeFractalNoise(frequency, frequency, octaves, 7, 700, 700));
      tile.getCanvas().drawPaint(rough);
      const { Repeat } = kit.TileMode;
      const image = tile.makeImageSnapshot();
      rough.setShader(
        image.makeShaderOptions(Repeat, Repeat, kit.FilterMode.Nearest, kit.MipmapMode.None),
      );
      const grey = [1, 0, 0, 0, 0];
      rough.setColorFilter(kit.ColorFilter.MakeMatrix([...grey, ...grey, ...grey, 0, 0, 0, 0, 1]));
      rough.setBlendMode(kit.BlendMode.Overlay);
      rough.setAlphaf(alpha);
      canvas.drawPaint(rough);
    };
    fill("#8d8478", 0, 0, 4000, 3000);
    fill("#5a3b28", 0, 0, 4000, 500);
    for (let x = 0; x < 4000; x += 640) fill("#4d4841", x, 500, 14, 2500);
    texture(0.015, 4, 1);
    fill("#b98d57", 950, 750, 2100, 1600);
    fill("#d2ad78", 950, 860, 2100, 170);
    texture(0.08, 2, 0.3);
    fill("#efede6", 1500, 1100, 1000, 750);
    const face = readFileSync(
      require.resolve("@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf"),
    );
    const typeface = kit.Typeface.MakeTypefaceFromData(new Uint8Array(face).buffer);
    paint.setColor(kit.parseColorString("#1a1a1a"));
    [
      ["AWB 149027000107", 72],
      ["Meenakshi Subramaniam", 44],
      ["Flat 304, Sai Residency, 12th Main, HAL 2nd Stage", 35],
      ["Indiranagar, Bengaluru 560038", 35],
      ["1.25 kg, 1 piece. Collect Rs 1,450. Invoice 88213/27", 28],
    ].forEach(([text, size], line) => {
      canvas.drawText(text, 1560, 1220 + line * 82, paint, new kit.Font(typeface, size));
    });
    const { left, top, barWidth, bars } = BARCODE;
    bars.forEach((dark, at) => dark && fill("#1a1a1a", left + at * barWidth, top, barWidth, 170));
    texture(0.45, 1, 0.25);
  });
}
