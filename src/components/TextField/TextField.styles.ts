import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";
import { typography } from "src/style/typography";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    label: { marginHorizontal: spacing.xs },
    input: {
      fontSize: typography.body.fontSize,
      minHeight: size.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.md,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
      color: colors.text,
    },
    multilineInput: {
      lineHeight: typography.body.lineHeight,
      minHeight: 2 * size.button,
      textAlignVertical: "top",
    },
    invalidInput: { borderColor: colors.danger },
  });
