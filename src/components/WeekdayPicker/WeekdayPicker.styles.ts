import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    label: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
    week: {
      flexDirection: "row",
      alignSelf: "center",
      justifyContent: "space-between",
      width: "100%",
      minWidth: 7 * size.touchTarget,
    },
    target: { width: size.touchTarget, height: size.touchTarget, padding: spacing.xxs },
    day: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
