import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    overlay: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
    backdrop: { flexGrow: 1, minHeight: size.touchTarget },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    content: {
      gap: spacing.md,
      padding: spacing.xl,
      paddingTop: spacing.xxl,
      paddingBottom: spacing.md,
    },
  });
