import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
