import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.md },
});
