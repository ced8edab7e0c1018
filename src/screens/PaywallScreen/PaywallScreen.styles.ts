import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    headerTitle: { flexShrink: 1 },
    closeButton: { marginRight: -spacing.md },
    hero: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    heroTexts: { flex: 1, gap: spacing.sm },
    benefits: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.xs },
    plans: { gap: spacing.sm },
    plan: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: size.row + spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 2 * size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedPlan: { borderColor: colors.primary },
    planTexts: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: spacing.sm,
    },
    price: { marginLeft: "auto", paddingTop: spacing.xs },
    links: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      marginVertical: -spacing.xs,
    },
    link: { paddingHorizontal: spacing.sm },
  });
