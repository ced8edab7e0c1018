import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    // At large text sizes the label wraps, so the pill fits between two icon buttons at 320 points.
    target: { maxWidth: 4 * size.button, justifyContent: "center", minHeight: size.touchTarget },
    pill: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    label: { flexShrink: 1 },
  });
