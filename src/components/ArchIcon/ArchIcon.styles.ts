import { StyleSheet } from "react-native";

import { size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    arch: {
      width: size.appIcon,
      height: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      paddingTop: spacing.xs,
      borderRadius: spacing.xs,
      borderTopLeftRadius: size.appIcon / 2,
      borderTopRightRadius: size.appIcon / 2,
      backgroundColor: colors.accentSoft,
    },
  });
