import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    options: { gap: spacing.md, marginTop: spacing.xs },
    selectedCard: { borderColor: colors.accent },
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    names: { flex: 1 },
    sample: {
      gap: spacing.sm,
      marginTop: spacing.xs,
      paddingTop: spacing.lg,
      borderTopWidth: size.border,
      borderTopColor: colors.border,
    },
  });
