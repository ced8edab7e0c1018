import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  previewTexts: { flex: 1, gap: spacing.xxs },
});
