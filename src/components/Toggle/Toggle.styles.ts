import { StyleSheet } from "react-native";

import { opacity, radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

const THUMB_SIZE = 26;
export const MAX_THUMB_OFFSET = 20;

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    target: { minHeight: size.touchTarget, justifyContent: "center" },
    disabled: { opacity: opacity.disabled },
    track: {
      width: THUMB_SIZE + MAX_THUMB_OFFSET + 2 * spacing.xxs,
      padding: spacing.xxs - size.border,
      borderWidth: size.border,
      borderColor: colors.controlBorder,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
    trackOn: { borderColor: colors.success, backgroundColor: colors.success },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.controlBorder,
    },
    thumbOn: { backgroundColor: colors.card },
  });
