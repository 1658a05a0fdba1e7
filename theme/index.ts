import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "./colors";

export { PALETTES, type ColorName, type Palette } from "./colors";
export { FONTS } from "./typeface";

/** For what cannot take a class name: icons, maps, drawings. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
