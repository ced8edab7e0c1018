import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ArchIcon } from "src/components/ArchIcon/ArchIcon";
import type { IconName } from "src/components/Icon/Icon";
import { styles } from "src/components/PremiumBenefits/PremiumBenefits.styles";

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  { icon: "book", title: "The full library", description: "Every story, reflection and sermon" },
  { icon: "sunny", title: "A thought each day", description: "Delivered at the time you choose" },
  { icon: "flame", title: "More guided prayers", description: "For particular moments in life" },
];

export function PremiumBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.benefit}>
          <ArchIcon name={icon} />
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
