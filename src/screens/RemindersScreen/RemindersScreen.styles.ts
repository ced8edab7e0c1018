import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rowContent: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  rowTexts: { flex: 1, gap: spacing.xxs },
  error: { paddingBottom: spacing.md },
  notices: { gap: spacing.md },
});
