import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
    target: { minHeight: size.touchTarget, justifyContent: "center" },
    chip: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
