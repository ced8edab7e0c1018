import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { ListSection } from "src/components/ListSection/ListSection";
import type { WeeklyReview } from "src/domain/gate/weeklyReview";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/WeeklyReviewScreen/WeeklyReviewScreen.styles";

const METRICS = [
  { key: "putDownCount", label: "Put down" },
  { key: "continuedCount", label: "Continued" },
  { key: "prayedMinutes", label: "Minutes prayed" },
  { key: "prayedDayCount", label: "Days prayed" },
] as const;

export function WeekComparison({
  thisWeek,
  lastWeek,
}: Pick<WeeklyReview, "thisWeek" | "lastWeek">): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <ListSection>
      <View aria-hidden style={styles.tableRow}>
        <View style={styles.metricLabel} />
        {["This week", "Last week"].map((title) => (
          <AppText
            key={title}
            variant="tab"
            color="textSecondary"
            align="right"
            style={styles.metricValue}
          >
            {title}
          </AppText>
        ))}
      </View>
      {METRICS.map(({ key, label }) => (
        <View
          key={key}
          accessible
          aria-label={`${label}: ${thisWeek[key]} this week, ${lastWeek[key]} last week`}
          style={styles.tableRow}
        >
          <AppText style={styles.metricLabel}>{label}</AppText>
          <AppText variant="bodyStrong" align="right" style={styles.metricValue}>
            {thisWeek[key]}
          </AppText>
          <AppText color="textSecondary" align="right" style={styles.metricValue}>
            {lastWeek[key]}
          </AppText>
        </View>
      ))}
    </ListSection>
  );
}
