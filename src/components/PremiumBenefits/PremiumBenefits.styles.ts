import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  list: { gap: spacing.md },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
