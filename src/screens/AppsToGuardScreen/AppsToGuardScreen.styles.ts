import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    rowContent: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    rowTexts: { flex: 1 },
    details: { paddingBottom: spacing.xs },
    removeButton: { alignSelf: "flex-start", marginLeft: -spacing.md },
    pickerList: { flexGrow: 1, paddingHorizontal: spacing.xl },
    pickerRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: size.row,
      paddingVertical: spacing.sm,
      borderBottomWidth: size.border,
      borderBottomColor: colors.border,
    },
  });
