import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/PaywallScreen/PaywallScreen.styles";

export function PaywallHero(): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactHeight();

  return (
    <View style={styles.hero}>
      <View style={styles.heroTexts}>
        <AppText role="heading" variant={isCompact ? "compactTitle" : "screenTitle"}>
          Open the whole library
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          The gate, the daily verse and your journal are always free.
        </AppText>
      </View>
      <ArchLandscape width={isCompact ? 68 : 108} />
    </View>
  );
}
