import type { Stroke } from "@/domain/proof";
import { PALETTES } from "@/theme/colors";

/** The pad's own units. Strokes are kept in them, so a draft fits any screen. */
export const PAD = { width: 320, height: 176 };
/** Dark on white in both themes, as it is stored. */
export const INK = { color: PALETTES.light.ink, paper: PALETTES.light.surface, width: 2.5 };
/** Pixels of the PNG for each unit of the pad. */
export const EXPORT_SCALE = 2;

/** SVG path data, which Skia and a canvas both read. */
export function inkPath(strokes: readonly Stroke[]): string {
  // The first point is repeated so that a dot leaves a mark.
  const lines = strokes.map((points) => (points[0] ? `M${points[0]}L${points.join("L")}` : ""));
  return lines.join("") || "M0,0";
}
