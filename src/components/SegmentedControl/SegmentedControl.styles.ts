import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors, dark }: AppTheme) =>
  StyleSheet.create({
    // Segments have equal widths, and wrap when large text needs more.
    control: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: radius.md,
      backgroundColor: dark ? colors.card : colors.accentSoft,
    },
    target: {
      flexGrow: 1,
      minHeight: size.touchTarget,
      padding: spacing.xs,
    },
    segment: {
      flexGrow: 1,
      justifyContent: "center",
      padding: spacing.xs,
      borderRadius: radius.sm,
    },
    selectedSegment: { backgroundColor: dark ? colors.border : colors.card },
  });
