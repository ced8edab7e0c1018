import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

const PAUSE_BUTTON_SIZE = 76;
const SEGMENT_HEIGHT = 3;

export const sceneStyles = StyleSheet.create({
  scene: { flex: 1 },
  // The text starts on the flat lower part of the nearest hill.
  sky: { marginBottom: -spacing.sm },
});

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.md },
    headerTitle: { flex: 1 },
    headerButton: {
      minWidth: size.touchTarget,
      minHeight: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
    },
    headerBanner: {
      marginHorizontal: spacing.xl,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    stepScrollContent: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: spacing.xxl,
      paddingBottom: spacing.sm,
    },
    step: { gap: spacing.md },
    scripture: { gap: spacing.sm },
    requests: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: spacing.sm,
    },
    request: {
      maxWidth: "100%",
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    footer: {
      gap: spacing.xxl,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    compactFooter: { gap: spacing.md },
    segments: { flexDirection: "row", gap: spacing.xs },
    segment: {
      flex: 1,
      height: SEGMENT_HEIGHT,
      overflow: "hidden",
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    segmentFill: { height: SEGMENT_HEIGHT, backgroundColor: colors.primary },
    controls: { flexDirection: "row", alignItems: "center" },
    timer: { flex: 1, fontVariant: ["tabular-nums"] },
    pauseButton: { width: PAUSE_BUTTON_SIZE, height: PAUSE_BUTTON_SIZE },
    compactPauseButton: { width: size.button, height: size.button },
    skip: { flex: 1, alignItems: "center" },
  });
