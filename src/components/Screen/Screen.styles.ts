import { StyleSheet, type ViewStyle } from "react-native";

import { spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

/** Also the `contentContainerStyle` of a list in a Screen with the `fill` layout. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.xl,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    header: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
    content: screenContentStyle,
    bottomFade: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      height: spacing.lg,
      pointerEvents: "none",
    },
    inlineFooter: { gap: spacing.sm, marginTop: "auto", paddingTop: spacing.sm },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  });
