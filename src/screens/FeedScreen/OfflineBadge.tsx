import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/FeedScreen/FeedScreen.styles";
import { size } from "src/style/layout";

export function OfflineBadge(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <Icon name="cloud-offline-outline" color="accent" size={size.iconSm} />
      <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
        Offline
      </AppText>
    </View>
  );
}
