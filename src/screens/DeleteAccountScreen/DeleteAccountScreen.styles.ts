import { StyleSheet } from "react-native";

import { size } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    deleteButton: { borderWidth: size.border, borderColor: colors.danger },
  });
