import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

const BAR_WIDTH = 11;

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    days: { flexDirection: "row", alignItems: "flex-end", marginTop: spacing.md },
    day: { flex: 1, alignItems: "center", gap: spacing.xxs },
    bars: {
      flexDirection: "row",
      alignSelf: "stretch",
      alignItems: "flex-end",
      justifyContent: "center",
      marginBottom: spacing.xs,
      borderBottomWidth: size.border,
      borderBottomColor: colors.border,
    },
    barColumn: { alignItems: "center", gap: spacing.xxs, minWidth: BAR_WIDTH + spacing.xxs },
    bar: { width: BAR_WIDTH, borderTopLeftRadius: spacing.sm, borderTopRightRadius: spacing.sm },
    legend: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      columnGap: spacing.xl,
      marginTop: spacing.sm,
    },
    legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    swatch: {
      width: spacing.md,
      height: spacing.md,
      borderTopLeftRadius: spacing.sm,
      borderTopRightRadius: spacing.sm,
    },
    tableRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingVertical: spacing.sm + spacing.xxs,
    },
    metricLabel: { flex: 2 },
    metricValue: { flex: 1 },
    link: { alignSelf: "flex-start", marginLeft: -spacing.md, marginBottom: -spacing.sm },
  });
