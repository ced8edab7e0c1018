import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const ILLUSTRATION_WIDTH = 96;

export const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  name: { marginTop: spacing.md },
  description: { marginTop: spacing.sm, paddingHorizontal: spacing.md },
});
