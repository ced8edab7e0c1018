import { StyleSheet } from "react-native";

import { radius, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.card },
    content: { gap: spacing.xl, padding: spacing.xl },
    section: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    fullRow: { width: "100%" },
    switchRow: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      marginVertical: -spacing.xs,
    },
    button: {
      maxWidth: "100%",
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.md,
      backgroundColor: colors.accentSoft,
    },
    selectedButton: { backgroundColor: colors.primary },
  });
