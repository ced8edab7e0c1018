import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  // The header's touch target already provides the space above the title.
  section: { marginTop: -spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  focusButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: size.touchTarget,
  },
  durations: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  duration: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
