import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";
import { EXPORT_SCALE, INK, PAD } from "./signatureInk";

export async function inkToPng(pathData: string): Promise<Uint8Array> {
  // In memory, not on the GPU, whose surface can be lost while the camera is open.
  const surface = Skia.Surface.Make(PAD.width * EXPORT_SCALE, PAD.height * EXPORT_SCALE);
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!surface || !path) throw new Error("The signature could not be drawn. Try again.");
  const pen = Skia.Paint();
  pen.setAntiAlias(true);
  pen.setColor(Skia.Color(INK.color));
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeWidth(INK.width);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(INK.paper));
  canvas.scale(EXPORT_SCALE, EXPORT_SCALE);
  canvas.drawPath(path, pen);
  surface.flush();
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return png;
}
