import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";
import { typography } from "src/style/typography";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: { paddingVertical: spacing.sm },
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
    },
    label: { flexGrow: 1, flexShrink: 1 },
    controls: {
      flexDirection: "row",
      alignItems: "center",
      marginLeft: "auto",
      marginRight: -spacing.sm,
    },
    input: {
      fontSize: typography.bodyStrong.fontSize,
      fontWeight: typography.bodyStrong.fontWeight,
      width: size.touchTarget,
      height: size.touchTarget,
      marginLeft: -spacing.md,
      padding: 0,
      paddingRight: spacing.xs,
      textAlign: "right",
      color: colors.text,
    },
    invalidInput: { color: colors.danger },
    unit: { minWidth: spacing.xxl + spacing.xs },
  });
