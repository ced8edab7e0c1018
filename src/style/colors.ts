import type { TimeOfDay } from "src/domain/localTime";

export const lightColors = {
  background: "#F8F3EA",
  card: "#FFFDF9",
  text: "#26201A",
  textSecondary: "#6B6054",
  border: "#E6DCCB",
  /** The outline of a control that must be visible on its own, such as a checkbox. */
  controlBorder: "#94887A",
  accent: "#8A5A1C",
  accentSoft: "#F1E4CC",
  primary: "#26354A",
  onPrimary: "#FFFDF9",
  success: "#3F6B4A",
  danger: "#A63A2E",
  dangerSoft: "#F7E2DA",
  scrim: "#26201A80",
  chartPrimary: "#B5812F",
  chartSecondary: "#26354A",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: "#11151C",
  card: "#1A202A",
  text: "#F2EBDD",
  textSecondary: "#A9A69E",
  border: "#2A323F",
  controlBorder: "#6F7683",
  accent: "#E0B570",
  accentSoft: "#2F2B23",
  primary: "#E0B570",
  onPrimary: "#1A1509",
  success: "#8FC19C",
  danger: "#F09A8C",
  dangerSoft: "#362427",
  scrim: "#000000A6",
  chartPrimary: "#E0B570",
  chartSecondary: "#6F84A6",
};

/** For content on a landscape or on navy, in both themes. */
export const sceneColors: ThemeColors = {
  ...darkColors,
  background: "#0F1626",
  card: "#FBF6EC14",
  text: "#FBF6EC",
  textSecondary: "#BDBAB4",
  border: "#FBF6EC2E",
  accent: "#EBC98F",
  accentSoft: "#EBC98F24",
};

interface LandscapePalette {
  /** From the top to the horizon. */
  sky: [string, string, string];
  sun: string;
  farHill: string;
  middleHill: string;
  nearHill: string;
}

export const landscapePalettes: Record<TimeOfDay, LandscapePalette> = {
  dawn: {
    sky: ["#3B4A6B", "#C98F7A", "#F6D7A4"],
    sun: "#FFF1CF",
    farHill: "#8A6F78",
    middleHill: "#4F4A63",
    nearHill: "#26304A",
  },
  day: {
    sky: ["#5F8FB5", "#A9C8D6", "#F1E7C9"],
    sun: "#FFFBEA",
    farHill: "#7F9F94",
    middleHill: "#4C7068",
    nearHill: "#24423F",
  },
  dusk: {
    sky: ["#33294F", "#A2566A", "#F0A868"],
    sun: "#FFDDA1",
    farHill: "#6B3F5C",
    middleHill: "#45304F",
    nearHill: "#261E38",
  },
  night: {
    sky: ["#0B1222", "#16223D", "#2C3C5E"],
    sun: "#F2EBDD",
    farHill: "#222F4D",
    middleHill: "#18223A",
    nearHill: "#0F1729",
  },
};

/** Backgrounds for the initial of an app that has no icon. */
export const appTileColors = ["#A0526A", "#B0463A", "#51719B", "#3F6B4A", "#8A5A1C", "#5B5480"];
