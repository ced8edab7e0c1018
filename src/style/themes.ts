import { DefaultTheme, type Theme as NavigationTheme, useTheme } from "@react-navigation/native";

import { darkColors, lightColors, sceneColors, type ThemeColors } from "src/style/colors";

export interface AppTheme extends NavigationTheme {
  colors: NavigationTheme["colors"] & ThemeColors;
}

function createTheme(scheme: "light" | "dark", colors: ThemeColors): AppTheme {
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: { ...colors, notification: colors.danger },
  };
}

export const lightTheme = createTheme("light", lightColors);
export const darkTheme = createTheme("dark", darkColors);

/** Pass it to React Navigation's ThemeProvider around content on a landscape or on navy. */
export const sceneTheme = createTheme("dark", sceneColors);

export function useAppTheme(): AppTheme {
  // Every ThemeProvider in the app receives one of the three themes above.
  return useTheme() as AppTheme;
}
