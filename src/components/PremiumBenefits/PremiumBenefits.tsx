import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { createStyles } from "src/components/PremiumBenefits/PremiumBenefits.styles";
import { useStyles } from "src/hooks/useStyles";

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  { icon: "book", title: "The full library", description: "Every story, reflection and sermon" },
  { icon: "sunny", title: "A thought each day", description: "Delivered at the time you choose" },
  { icon: "flame", title: "More guided prayers", description: "For particular moments in life" },
];

export function PremiumBenefits(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.benefit}>
          <View style={styles.icon}>
            <Icon name={icon} color="accent" />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
