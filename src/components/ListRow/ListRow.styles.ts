import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowWithError: { paddingBottom: spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: size.row,
    paddingVertical: spacing.md,
  },
  // The value wraps below the title when both do not fit.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
