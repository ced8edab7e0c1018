import type { ReactElement } from "react";
import { Image } from "react-native";

import { AppInitial } from "src/components/AppInitial/AppInitial";
import type { SelectedApp } from "src/domain/guard/guardedAppDrafts";
import { useServices } from "src/hooks/useServices";
import { styles } from "src/screens/AppsToGuardScreen/AppIcon.styles";
import { useAppTheme } from "src/style/themes";

interface Props {
  app: SelectedApp;
  iconUri: string | null | undefined;
}

export function AppIcon({ app, iconUri }: Props): ReactElement {
  const { AppTokenLabel } = useServices().components;
  const { colors } = useAppTheme();

  if (app.label === "") {
    return (
      <AppTokenLabel
        variant="icon"
        platformToken={app.platformToken}
        color={colors.text}
        style={styles.icon}
      />
    );
  }
  return iconUri ? (
    <Image accessible={false} source={{ uri: iconUri }} style={styles.icon} />
  ) : (
    <AppInitial app={app} style={styles.icon} />
  );
}
