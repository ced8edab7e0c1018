import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";

export const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  headingText: { flexShrink: 1 },
  appIcon: { width: size.iconLg, height: size.iconLg },
  // The arches take the height that the verse leaves, within these bounds.
  breathing: { flexGrow: 3, minHeight: 96, maxHeight: 270, gap: spacing.md },
  arches: { flexGrow: 1 },
  animatedArches: { transformOrigin: "bottom" },
  texts: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  buttons: { gap: spacing.sm, marginTop: -spacing.md },
  prayer: { marginTop: spacing.xs },
  dailyVerse: { flexGrow: 1, justifyContent: "center" },
  dailyVerseEnd: { height: spacing.sm },
  closing: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 2 * size.button,
  },
  closingArches: { height: 150, marginBottom: spacing.lg },
});
