import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { formatCount, formatDate } from "src/domain/formatting";
import type { DayStats, WeekSummary } from "src/domain/gate/weeklyReview";
import { formatOccurrenceCount } from "src/domain/gateTexts";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/WeeklyReviewScreen/WeeklyReviewScreen.styles";
import type { ColorName } from "src/style/colors";
import { useAppTheme } from "src/style/themes";

const MAX_BAR_HEIGHT = 112;

/** In the order of the bars within a day, so that color is not the only cue. */
const SERIES = [
  { key: "putDownCount", label: "Put down", color: "chartPrimary" },
  { key: "continuedCount", label: "Continued", color: "chartSecondary" },
] as const satisfies { key: keyof DayStats; label: string; color: ColorName }[];

function DayColumn({ day, maxCount }: { day: DayStats; maxCount: number }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day.date, "dddd")}: put down ${day.putDownCount}, continued ${day.continuedCount}`}
      style={styles.day}
    >
      <View style={styles.bars}>
        {SERIES.map(({ key, color }) => (
          <View key={key} style={styles.barColumn}>
            <AppText
              variant="tab"
              color={day[key] > 0 ? "text" : "textSecondary"}
              allowFontScaling={false}
            >
              {day[key]}
            </AppText>
            <View
              style={[
                styles.bar,
                { height: (day[key] / maxCount) * MAX_BAR_HEIGHT, backgroundColor: colors[color] },
              ]}
            />
          </View>
        ))}
      </View>
      <AppText variant="tab" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatDate(day.date, "ddd")}
      </AppText>
    </View>
  );
}

export function GateChart({ week }: { week: WeekSummary }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const maxCount = Math.max(1, ...week.days.flatMap((day) => SERIES.map(({ key }) => day[key])));

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="accent">
        The past seven days
      </AppText>
      <AppText role="heading" variant="sectionTitle">
        {week.putDownCount > 0
          ? `You put the phone down ${formatOccurrenceCount(week.putDownCount)}`
          : `${formatCount(week.shownCount, "pause")} with Scripture`}
      </AppText>
      <View style={styles.days}>
        {week.days.map((day) => (
          <DayColumn key={day.date} day={day} maxCount={maxCount} />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="secondary" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
