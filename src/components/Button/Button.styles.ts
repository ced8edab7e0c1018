import { StyleSheet } from "react-native";

import { opacity, radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
    },
    large: { minHeight: size.button, paddingHorizontal: spacing.xl },
    small: { minHeight: size.touchTarget, paddingHorizontal: spacing.md },
    filled: { backgroundColor: colors.primary },
    soft: { backgroundColor: colors.accentSoft },
    outlined: {
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    text: {},
    quiet: {},
    danger: {},
    disabled: { opacity: opacity.disabled },
    title: { flexShrink: 1 },
  });
