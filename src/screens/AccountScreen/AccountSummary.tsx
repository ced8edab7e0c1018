import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { Card } from "src/components/Card/Card";
import type { IconName } from "src/components/Icon/Icon";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/AccountScreen/AccountScreen.styles";

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function AccountSummary({ icon, title, message }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const illustrationWidth = useIsCompactHeight() ? 52 : 68;

  return (
    <Card style={styles.summary}>
      <ArchLandscape width={illustrationWidth} icon={icon} />
      <View style={styles.summaryTexts}>
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
