import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    skip: { marginRight: -spacing.md },
    page: { flexGrow: 1, justifyContent: "center", gap: spacing.md, paddingHorizontal: spacing.lg },
    title: { marginTop: spacing.lg },
    declineSlot: { minHeight: size.touchTarget },
    dots: {
      flexDirection: "row",
      justifyContent: "center",
      gap: spacing.sm,
      marginBottom: spacing.md,
    },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    currentDot: { width: spacing.xl, backgroundColor: colors.accent },
  });
