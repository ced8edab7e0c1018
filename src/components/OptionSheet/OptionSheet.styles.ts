import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    option: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: size.button,
      borderTopWidth: size.border,
      borderTopColor: colors.border,
    },
    label: { flex: 1 },
  });
