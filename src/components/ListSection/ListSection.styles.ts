import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
    card: { gap: 0, paddingVertical: 0 },
    divider: { height: size.border, backgroundColor: colors.border },
    footnote: { marginHorizontal: spacing.xs },
  });
