import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { createStyles } from "src/components/Screen/Screen.styles";
import { useStyles } from "src/hooks/useStyles";
import { useAppTheme } from "src/style/themes";

/** Fades out content that continues below. It covers only the padding of content that ends. */
export function BottomFade(): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.bottomFade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
