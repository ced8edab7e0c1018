import { StyleSheet } from "react-native";

import { radius, size, spacing } from "src/style/layout";
import type { AppTheme } from "src/style/themes";

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    icon: {
      width: size.appIcon,
      height: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      paddingTop: spacing.xs,
      borderRadius: spacing.xs,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.accentSoft,
    },
    texts: { flex: 1 },
  });
