import { StyleSheet } from "react-native";

import { spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  message: { alignSelf: "stretch" },
  title: { alignSelf: "stretch", marginTop: spacing.md },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
