import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center", padding: spacing.xl },
  texts: { gap: spacing.md },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
