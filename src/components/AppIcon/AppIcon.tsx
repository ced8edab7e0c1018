import { ThemeProvider } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Image, View } from "react-native";

import { styles } from "src/components/AppIcon/AppIcon.styles";
import { AppText } from "src/components/AppText/AppText";
import { hashSeed, selectItem } from "src/domain/gateContent";
import type { SelectedApp } from "src/domain/guardedAppDrafts";
import { useServices } from "src/hooks/useServices";
import { appTileColors } from "src/style/colors";
import { sceneTheme, useAppTheme } from "src/style/themes";

interface Props {
  app: SelectedApp;
  iconUri?: string | null;
}

export function AppIcon({ app: { label, platformToken }, iconUri }: Props): ReactElement {
  const { AppTokenLabel } = useServices().components;
  const { colors } = useAppTheme();

  if (label === "") {
    return (
      <AppTokenLabel
        variant="icon"
        platformToken={platformToken}
        color={colors.text}
        style={styles.icon}
      />
    );
  }
  if (iconUri) {
    return (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: iconUri }}
        style={styles.icon}
      />
    );
  }
  const backgroundColor = selectItem(appTileColors, hashSeed(platformToken));
  return (
    <View aria-hidden style={[styles.icon, styles.tile, { backgroundColor }]}>
      <ThemeProvider value={sceneTheme}>
        <AppText variant="bodyStrong" allowFontScaling={false}>
          {String.fromCodePoint(label.codePointAt(0) ?? 0)}
        </AppText>
      </ThemeProvider>
    </View>
  );
}
