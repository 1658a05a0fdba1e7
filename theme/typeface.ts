/** Tailwind's `font-…` names and the families behind them. A phone needs one family per weight. */
export const FONTS = {
  text: "Barlow_400Regular",
  strong: "Barlow_600SemiBold",
  figure: "BarlowSemiCondensed_600SemiBold",
} as const;
