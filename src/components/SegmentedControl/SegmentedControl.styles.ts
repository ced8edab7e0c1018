import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    control: { flexDirection: "row", borderRadius: radius.md, backgroundColor: colors.accentSoft },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 0,
      minHeight: size.touchTarget,
      padding: spacing.xs,
    },
    segment: {
      flexGrow: 1,
      justifyContent: "center",
      padding: spacing.xs,
      borderRadius: radius.sm,
    },
    selectedSegment: { backgroundColor: colors.card },
  });
