import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
    summaryTexts: { flex: 1, gap: spacing.xxs },
    emailForm: { gap: spacing.md },
    separator: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    separatorLine: { flex: 1, height: size.border, backgroundColor: colors.border },
    disclosure: { marginTop: spacing.xs },
  });
