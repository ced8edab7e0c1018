import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  tabHeader: { paddingTop: spacing.md },
  row: { flexDirection: "row", alignItems: "center", minHeight: size.touchTarget },
  title: { flexShrink: 1 },
  backButton: { marginLeft: -spacing.lg },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginLeft: "auto" },
});
