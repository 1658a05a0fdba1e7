// Usage: npm run icons. Draws everything in assets/.
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Canvas, CanvasKit } from "canvaskit-wasm";
import { PALETTES } from "@/theme/colors";

const kit: CanvasKit = await createRequire(import.meta.url)("canvaskit-wasm")();
const { light, dark } = PALETTES;

// A taped parcel with a tick, moving right, in a box of 100 by 100.
const PARCEL = "M38 20H86a9 9 0 0 1 9 9V71a9 9 0 0 1-9 9H38a9 9 0 0 1-9-9V29a9 9 0 0 1 9-9Z";
const SPEED_LINES = "M11 37H19M5 51H19M11 65H19";
const TAPE = "M56 19H68V36L62 32L56 36Z";
const TICK = "M48 56L58 66L77 46";

interface Picture {
  size: number;
  /** How much of the side the mark takes. */
  fill: number;
  ink: string;
  ground?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, fill: 0.72, ink: light.accent, ground: light.canvas },
  // Launchers may crop to a circle of 61% of the side.
  "adaptive-icon": { size: 1024, fill: 0.5, ink: light.accent },
  silhouette: { size: 432, fill: 0.5, ink: light.surface },
  "splash-dark": { size: 1024, fill: 0.5, ink: dark.accent },
  notification: { size: 96, fill: 0.96, ink: light.surface },
  favicon: { size: 96, fill: 0.9, ink: light.accent, ground: light.canvas },
};

/** With no colour it cuts the shape out. */
function draw(canvas: Canvas, data: string, color: string | null, strokeWidth = 0): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  if (color) paint.setColor(kit.parseColorString(color));
  else paint.setBlendMode(kit.BlendMode.Clear);
  paint.setStyle(strokeWidth ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeJoin(kit.StrokeJoin.Round);
  canvas.drawPath(kit.Path.MakeFromSVGString(data)!, paint);
}

for (const [name, { size, fill, ink, ground }] of Object.entries(PICTURES)) {
  const surface = kit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
  canvas.translate((size * (1 - fill)) / 2, (size * (1 - fill)) / 2);
  canvas.scale((size * fill) / 100, (size * fill) / 100);
  canvas.saveLayer();
  draw(canvas, PARCEL, ink);
  draw(canvas, SPEED_LINES, ink, 7);
  draw(canvas, TAPE, null);
  draw(canvas, TICK, null, 8);
  canvas.restore();
  const png = surface.makeImageSnapshot().encodeToBytes()!;
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), png);
}
