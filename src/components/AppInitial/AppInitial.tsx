import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { styles } from "src/components/AppInitial/AppInitial.styles";
import { AppText } from "src/components/AppText/AppText";
import { getCyclicItem } from "src/domain/arrays";
import type { SelectedApp } from "src/domain/guard/guardedAppDrafts";
import { hashString } from "src/domain/hashString";
import { appTileColors } from "src/style/colors";

interface Props {
  app: SelectedApp;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A colored tile with the first character of the app's label. */
export function AppInitial({ app: { label, platformToken }, style }: Props): ReactElement {
  const backgroundColor = getCyclicItem(appTileColors, hashString(platformToken));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }, style]}>
      <AppText variant="bodyStrong" allowFontScaling={false} style={styles.initial}>
        {String.fromCodePoint(label.codePointAt(0) ?? 0)}
      </AppText>
    </View>
  );
}
