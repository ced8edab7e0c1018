import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    week: { flexDirection: "row", marginHorizontal: -spacing.lg, justifyContent: "space-evenly" },
    target: { width: size.touchTarget, height: size.touchTarget, padding: spacing.xxs },
    day: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
