import { StyleSheet } from "react-native";

import { landscapePalettes } from "src/style/colors";
import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    badge: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs + spacing.xxs,
      borderRadius: radius.pill,
      backgroundColor: colors.accentSoft,
    },
    filter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs, marginTop: -spacing.xs },
    card: { paddingHorizontal: spacing.xl },
    quoteCard: {
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      borderColor: landscapePalettes.dawn.nearHill,
      backgroundColor: landscapePalettes.dawn.nearHill,
    },
    caption: { marginRight: spacing.xxl, marginVertical: spacing.xxs },
    corner: {
      position: "absolute",
      top: spacing.xs,
      right: spacing.xs,
      width: size.touchTarget,
      height: size.touchTarget,
    },
    lock: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
    bookmarkedCard: { gap: spacing.sm },
    end: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
    endTitle: { marginTop: spacing.sm },
  });
