import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    choices: { gap: spacing.sm, marginTop: spacing.sm },
    dangerChoice: { borderWidth: size.border, borderColor: colors.danger },
  });
