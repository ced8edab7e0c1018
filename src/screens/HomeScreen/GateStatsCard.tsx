import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectTodayGateStats } from "src/redux/gate/gateSlice";
import { createStyles } from "src/screens/HomeScreen/HomeScreen.styles";

export function GateStatsCard(): ReactElement {
  const styles = useStyles(createStyles);
  const { shownCount, continuedCount, putDownCount } = useAppSelector(selectTodayGateStats);
  const stats = [
    { label: "Gates today", count: shownCount, color: "text" },
    { label: "Continued", count: continuedCount, color: "text" },
    { label: "Put down", count: putDownCount, color: "accent" },
  ] as const;

  return (
    <Card style={styles.stats}>
      {stats.map(({ label, count, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[styles.stat, index > 0 && styles.dividedStat]}
        >
          <AppText variant="display" color={color} align="center">
            {count}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
