import { StyleSheet } from "react-native";

import { screenContentStyle } from "src/components/Screen/Screen.styles";
import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    // Rows carry their own spacing: a virtualized list does not count `gap` in its offsets.
    list: { ...screenContentStyle, gap: 0, paddingTop: 0 },
    listRow: { paddingBottom: spacing.md },
    filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
    captionRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
    captionDate: { marginLeft: "auto" },
    note: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    noteText: { flexShrink: 1 },
    draftCard: { borderStyle: "dashed", borderColor: colors.controlBorder },
    monthHeader: {
      justifyContent: "center",
      minHeight: size.touchTarget + spacing.sm,
      paddingBottom: spacing.sm,
      // Leaves room for the year button at the largest text size.
      paddingRight: 2 * size.button,
      backgroundColor: colors.background,
    },
    newerButton: { alignSelf: "flex-start", marginLeft: -spacing.md },
    yearButton: { position: "absolute", top: 0, right: spacing.xl },
    timelineRow: { flexDirection: "row", gap: spacing.md, paddingBottom: spacing.md },
    day: { alignItems: "center", minWidth: spacing.xxl + spacing.xs },
    log: {
      flex: 1,
      justifyContent: "center",
      gap: spacing.xs,
      paddingLeft: spacing.lg,
    },
  });
