import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { formatCount, formatDate } from "src/domain/formatting";
import type { DayStats, WeekSummary } from "src/domain/weeklyReview";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/WeeklyReviewScreen/WeeklyReviewScreen.styles";
import type { ColorName } from "src/style/colors";
import { useAppTheme } from "src/style/themes";

const CHART_HEIGHT = 116;
const BAR_WIDTH = 12;
const BAR_GAP = 3;

/** In the order of the bars within a day, so that color is not the only cue. */
const SERIES = [
  { key: "putDownCount", label: "Put down", color: "chartPrimary" },
  { key: "continuedCount", label: "Continued", color: "chartSecondary" },
] as const satisfies { key: keyof DayStats; label: string; color: ColorName }[];

/** Returns a bar with an arched top. */
function getBarPath(seriesIndex: number, heightShare: number): string {
  const left = seriesIndex * (BAR_WIDTH + BAR_GAP);
  const radius = BAR_WIDTH / 2;
  const archY = CHART_HEIGHT - Math.max(heightShare * CHART_HEIGHT - radius, 0);
  return `M${left} ${CHART_HEIGHT} V${archY} a${radius} ${radius} 0 0 1 ${BAR_WIDTH} 0 V${CHART_HEIGHT} Z`;
}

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
        <Svg width={2 * BAR_WIDTH + BAR_GAP} height={CHART_HEIGHT}>
          {SERIES.map(
            ({ key, color }, index) =>
              day[key] > 0 && (
                <Path key={key} d={getBarPath(index, day[key] / maxCount)} fill={colors[color]} />
              ),
          )}
        </Svg>
      </View>
      <AppText variant="tab" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatDate(day.date, "ddd")}
      </AppText>
      <AppText variant="tab" maxFontSizeMultiplier={1.2}>
        {day.putDownCount}·{day.continuedCount}
      </AppText>
    </View>
  );
}

export function GateChart({ week }: { week: WeekSummary }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const maxCount = Math.max(...week.days.flatMap((day) => SERIES.map(({ key }) => day[key])));

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="accent">
        The past seven days
      </AppText>
      <AppText role="heading" variant="sectionTitle">
        {week.putDownCount > 0
          ? `You put the phone down ${week.putDownCount === 1 ? "once" : formatCount(week.putDownCount, "time")}`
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
