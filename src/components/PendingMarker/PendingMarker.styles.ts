import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  marker: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
