import { StyleSheet } from "react-native";

import { sceneColors } from "src/style/colors";
import { radius, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    window: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxl,
      backgroundColor: colors.border,
    },
    phoneFrame: { overflow: "hidden", boxShadow: "0 12px 40px #00000040" },
    roundedCorners: { borderRadius: 36 },
    sidePanel: { width: 320, maxHeight: "96%", overflow: "hidden", borderRadius: radius.card },
    fullScreenPanel: { position: "absolute", inset: 0 },
    panelButton: {
      position: "absolute",
      top: "40%",
      right: 0,
      width: 18,
      height: 44,
      alignItems: "center",
      justifyContent: "center",
      borderTopLeftRadius: radius.sm,
      borderBottomLeftRadius: radius.sm,
      backgroundColor: colors.primary,
      opacity: 0.7,
    },
    screen: { overflow: "hidden", backgroundColor: colors.background },
    statusBar: {
      position: "absolute",
      top: 0,
      left: 0,
      right: 0,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.xxl,
      pointerEvents: "none",
      mixBlendMode: "difference",
    },
    statusTime: { flex: 1 },
    otherApp: {
      userSelect: "none",
      position: "absolute",
      inset: 0,
      justifyContent: "center",
      gap: spacing.lg,
      padding: spacing.xxl,
      backgroundColor: sceneColors.background,
    },
    launcherGrid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xl },
    launcherApp: { width: "33%", alignItems: "center", gap: spacing.xs },
    launcherIcon: { width: 56, height: 56, borderRadius: radius.md },
    promptBackdrop: {
      position: "absolute",
      inset: 0,
      justifyContent: "center",
      padding: spacing.xxl,
      backgroundColor: colors.scrim,
    },
    prompt: { maxHeight: "90%", gap: spacing.sm, overflow: "scroll" },
  });
