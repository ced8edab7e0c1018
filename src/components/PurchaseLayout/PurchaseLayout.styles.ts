import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  scrollingFooter: { gap: spacing.sm, marginTop: "auto" },
});
