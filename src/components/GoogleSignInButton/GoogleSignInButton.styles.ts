import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

// Google's branding guidelines prescribe these colors.
const LIGHT_COLORS = { fill: "#FFFFFF", stroke: "#747775", text: "#1F1F1F" };
const DARK_COLORS = { fill: "#131314", stroke: "#8E918F", text: "#E3E3E3" };

export const createStyles = ({ dark }: AppTheme) => {
  const colors = dark ? DARK_COLORS : LIGHT_COLORS;
  return StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.md,
      minHeight: size.button,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.xl,
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.stroke,
      backgroundColor: colors.fill,
    },
    title: { flexShrink: 1, color: colors.text },
  });
};
