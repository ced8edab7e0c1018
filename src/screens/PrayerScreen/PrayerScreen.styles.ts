import { StyleSheet } from "react-native";

import { radius, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: "hidden" },
    titles: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.sm },
    tile: {
      flexBasis: "40%",
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    tileHeader: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  });
