import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    header: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      marginTop: spacing.xs,
    },
    greeting: { flexShrink: 1, gap: spacing.xxs },
    guardTarget: { minHeight: size.touchTarget, justifyContent: "center" },
    guardChip: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs + spacing.xxs,
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    verseActions: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      columnGap: spacing.lg,
    },
    verseAction: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.md,
    },
    sharedCard: {
      position: "absolute",
      top: 0,
      left: -1000,
      padding: spacing.xxl,
      backgroundColor: colors.background,
    },
    wordmark: { marginVertical: spacing.sm },
    stats: { flexDirection: "row", gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
    statsChevron: { alignSelf: "center", marginLeft: -spacing.md, marginRight: spacing.sm },
    stat: { flex: 1 },
    dividedStat: { borderLeftWidth: size.border, borderLeftColor: colors.border },
  });
