import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Icon } from "src/components/Icon/Icon";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectTodayGateStats } from "src/redux/gate/gateSlice";
import { createStyles } from "src/screens/HomeScreen/HomeScreen.styles";
import { size } from "src/style/layout";

export function GateStatsCard(): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { shownCount, continuedCount, putDownCount } = useAppSelector(selectTodayGateStats);
  const stats = [
    { label: "Gates today", count: shownCount, color: "text" },
    { label: "Continued", count: continuedCount, color: "text" },
    { label: "Put down", count: putDownCount, color: "accent" },
  ] as const;

  return (
    <Card
      aria-label={`${stats.map(({ label, count }) => `${label}: ${count}`).join(", ")}. Weekly review`}
      onPress={() => navigation.navigate("WeeklyReview")}
      style={styles.stats}
    >
      {stats.map(({ label, count, color }, index) => (
        <View key={label} style={[styles.stat, index > 0 && styles.dividedStat]}>
          <AppText variant="display" color={color} align="center">
            {count}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      ))}
      <View style={styles.statsChevron}>
        <Icon name="chevron-forward" color="textSecondary" size={size.iconSm} />
      </View>
    </Card>
  );
}
