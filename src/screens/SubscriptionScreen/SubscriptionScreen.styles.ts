import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  summaryTexts: { flex: 1, gap: spacing.xs },
  benefits: { paddingVertical: spacing.lg },
});
