import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    input: { padding: 0, color: colors.text, textAlignVertical: "top" },
    date: { marginTop: spacing.sm },
    blankArea: { flexGrow: 1 },
    deleteButton: { marginRight: -spacing.md },
  });
