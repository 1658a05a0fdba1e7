// Usage: npm run lessons:draw. Draws the pictures in lessons/, each in a box of 360 by 180.
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { CanvasKit } from "canvaskit-wasm";
import { PALETTES } from "@/theme/colors";

const kit: CanvasKit = await createRequire(import.meta.url)("canvaskit-wasm")();
const { accent, accentSoft, ink, surface: white, positive, outline } = PALETTES.light;
const { accent: mint, warning: gold } = PALETTES.dark;
const [HAZE, CARD, TAPE, CLAY, NOTE] = ["#C8E8E2", "#DDA968", "#F6DDB4", "#C2633A", "#A7DDB5"];
const SCALE = 2.5;

/** An SVG path, its colour, and a width if it is stroked and not filled. */
type Shape = [path: string, color: string, width?: number];

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

function box(x: number, y: number, w: number, h: number, r = 0): string {
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [w - 2 * r, h - 2 * r];
  return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}Z`;
}

const parcel = (x: number, y: number, w: number, h: number): Shape[] => [
  [box(x, y, w, h, 4), CARD],
  [`M${x + w / 2 - 6} ${y}h12v${h * 0.4}l-6 -4l-6 4Z`, TAPE],
  [box(x + 6, y + h - 19, 24, 13, 2), white],
  [`M${x + 10} ${y + h - 15}v5m4 -5v5m3 -5v5m5 -5v5m4 -5v5`, ink, 1.5],
];

const wheel = (x: number): Shape[] => [
  [disc(x, 135, 19), ink],
  [disc(x, 135, 9), white],
  [disc(x, 135, 3), outline],
];

const tick = (x: number, y: number): Shape[] => [
  [disc(x, y, 17), white],
  [disc(x, y, 14), positive],
  [`M${x - 6} ${y}l4.5 4.5l8 -9`, white, 3],
];

const GROUND: Shape = [box(0, 154, 360, 26), HAZE];

const PICTURES: Record<string, Shape[]> = {
  "safe-riding": [
    GROUND,
    ["M20 167h30m28 0h30m28 0h30m28 0h30m28 0h30m28 0h30", white, 3],
    [disc(76, 82, 54), white],
    ["M64 102q8 24 30 2", ink, 3],
    [box(72, 110, 11, 8, 2), gold],
    [
      "M42 92C36 62 54 46 76 46c20 0 33 12 35 28H86q-8 0 -9 9l-2 14q-1 7 -9 6l-16 -3q-7 -1 -8 -8Z",
      accent,
    ],
    ["M86 72h25q5 12 1 24H96q-12 0 -13 -12q-1 -12 3 -12Z", mint],
    ["M50 72q5 -16 22 -19", white, 3],
    [disc(82, 76, 4), ink],
    ...tick(116, 42),
    ...wheel(194),
    ...wheel(306),
    ["M306 135L286 66", ink, 5],
    ["M164 132q0 -34 32 -34h40q-4 26 14 26h14q18 -4 17 -48l13 -3l10 38q-22 6 -26 25H170Z", accent],
    ["M283 130a24 24 0 0 1 45 -8Z", mint],
    [box(200, 89, 44, 11, 5), ink],
    ["M287 66l-18 -3M283 64l-5 -15", ink, 4],
    [disc(277, 47, 4), ink],
    [box(286, 64, 13, 11, 5), gold],
    [box(158, 92, 44, 5, 2), ink],
    ...parcel(154, 48, 48, 44),
  ],
  "proof-and-cash": [
    GROUND,
    ...parcel(28, 92, 80, 62),
    ...parcel(44, 56, 48, 35),
    [box(136, 18, 84, 136, 12), ink],
    [box(141, 23, 74, 126, 8), white],
    [box(149, 33, 58, 42, 4), HAZE],
    [box(164, 46, 28, 22, 2), CARD],
    [box(175, 46, 6, 9), TAPE],
    ["M152 108q10 -30 13 -20t-5 20q8 -16 12 -9t8 -1t8 1t15 -4", ink, 2],
    ["M150 116h56", HAZE, 2],
    [box(149, 126, 58, 15, 5), accent],
    ...tick(218, 30),
    [box(254, 62, 84, 46, 4), mint],
    [box(244, 74, 84, 46, 4), NOTE],
    [disc(286, 97, 17), white],
    ["M279 88h14M279 93h14M280 88h3c9 0 9 11 0 11h-3l10 8", accent, 2],
    ["M252 82h8M312 112h8", accent, 2],
    ...[146, 137, 128].map((y): Shape => [box(296, y, 32, 8, 4), gold]),
    ...[146, 137].map((y): Shape => [box(260, y, 32, 8, 4), gold]),
  ],
  "at-the-door": [
    GROUND,
    [box(130, 20, 96, 134, 4), white],
    [box(138, 28, 80, 126, 2), accent],
    [box(150, 50, 56, 38, 3), mint, 2],
    [box(150, 104, 56, 38, 3), mint, 2],
    [disc(209, 96, 4), gold],
    ...Array.from({ length: 11 }, (_, n): Shape => [
      disc(133 + n * 9, 22 + 11 * Math.sin((Math.PI * n) / 10), 4.5),
      n % 2 ? CLAY : gold,
    ]),
    [box(120, 150, 116, 9, 3), outline],
    [box(240, 66, 16, 24, 4), white],
    [disc(248, 78, 4), gold],
    ["M263 70q6 8 0 16M270 64q11 14 0 28", accent, 2.5],
    ...parcel(262, 108, 60, 46),
    ["M76 126q-30 -8 -28 -38q26 8 28 38ZM76 126q30 -8 28 -38q-26 8 -28 38Z", positive],
    ["M76 126q-18 -30 0 -58q18 28 0 58Z", mint],
    ["M58 124h36l-5 30H63Z", CLAY],
  ],
};

for (const [name, shapes] of Object.entries(PICTURES)) {
  const surface = kit.MakeSurface(360 * SCALE, 180 * SCALE)!;
  const canvas = surface.getCanvas();
  canvas.clear(kit.parseColorString(accentSoft));
  canvas.scale(SCALE, SCALE);
  for (const [path, color, width = 0] of shapes) {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(kit.parseColorString(color));
    paint.setStyle(width ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeJoin(kit.StrokeJoin.Round);
    canvas.drawPath(kit.Path.MakeFromSVGString(path)!, paint);
  }
  const png = surface.makeImageSnapshot().encodeToBytes()!;
  writeFileSync(new URL(`../lessons/${name}.png`, import.meta.url), png);
}
