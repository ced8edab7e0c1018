import { StyleSheet } from "react-native";

import { radius, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    // The action wraps below a message that needs the full width.
    banner: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xs,
      paddingTop: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.accentSoft,
    },
    errorBanner: { backgroundColor: colors.dangerSoft },
    content: { flexDirection: "row", flexShrink: 1, gap: spacing.sm, paddingBottom: spacing.sm },
    shortContent: { flexBasis: "55%", flexGrow: 1 },
    message: { flexShrink: 1 },
    action: { flexShrink: 1, marginLeft: "auto", marginRight: -spacing.md, marginTop: -spacing.sm },
  });
