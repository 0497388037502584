import { useColorScheme } from "react-native";

import { type ThemeColors, themes } from "./themes";

export function useThemeName(): keyof typeof themes {
  return useColorScheme() === "dark" ? "dark" : "light";
}

/** Returns plain colour values, for views that do not take Tamagui tokens. */
export function useThemeColors(): ThemeColors {
  return themes[useThemeName()];
}
