import { StyleSheet } from "react-native";

import { opacity, radius, size } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    plain: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
    },
    filled: { borderRadius: radius.pill, backgroundColor: colors.primary },
    disabled: { opacity: opacity.disabled },
  });
