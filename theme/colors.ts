// The only place where colours are written. Tailwind's classes are generated from it.
const light = {
  canvas: "#F7F6F2",
  surface: "#FFFFFF",
  sunken: "#EEEBE5",
  line: "#E2DED7",
  outline: "#8A837B",
  ink: "#1C1A18",
  muted: "#5F5953",
  scrim: "#1C1A1899",
  accent: "#0F766E",
  onAccent: "#FFFFFF",
  accentSoft: "#E3F4F1",
  positive: "#15803D",
  positiveSoft: "#EAF8EE",
  warning: "#B45309",
  warningSoft: "#FFF4DE",
  danger: "#B91C1C",
  dangerSoft: "#FDECEA",
  info: "#0369A1",
  infoSoft: "#E6F2FA",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: "#0E0E0C",
  surface: "#1C1B18",
  sunken: "#2A2924",
  line: "#33312C",
  outline: "#7D776F",
  ink: "#F0EDE8",
  muted: "#B0A9A1",
  scrim: "#000000B3",
  accent: "#2DC7B4",
  onAccent: "#0E0E0C",
  accentSoft: "#10302C",
  positive: "#4ADE80",
  positiveSoft: "#142E1D",
  warning: "#FBBF24",
  warningSoft: "#35290D",
  danger: "#FB8A84",
  dangerSoft: "#3A1917",
  info: "#5CC6F8",
  infoSoft: "#112A38",
};

export const PALETTES = { light, dark };
