import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    input: {
      minHeight: size.touchTarget,
      padding: 0,
      color: colors.text,
      textAlignVertical: "top",
    },
    date: { marginTop: spacing.sm },
    blankArea: { flexGrow: 1 },
    deleteButton: { marginRight: -spacing.md },
  });
