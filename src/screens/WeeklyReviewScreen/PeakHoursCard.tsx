import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { Card } from "src/components/Card/Card";
import { formatCount, formatTimeRange } from "src/domain/formatting";
import { includesTimeRange } from "src/domain/gate/quietHours";
import type { PeakGateHours } from "src/domain/gate/weeklyReview";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectHourFormat } from "src/redux/device/deviceSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { createStyles } from "src/screens/WeeklyReviewScreen/WeeklyReviewScreen.styles";

export function PeakHoursCard({ peakGateHours }: { peakGateHours: PeakGateHours }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const hourFormat = useAppSelector(selectHourFormat);
  const { startTime, endTime, gateCount } = peakGateHours;
  const schedules = useAppSelector(rowSlices.gateSchedules.selectAll).filter((candidate) =>
    includesTimeRange(candidate, peakGateHours),
  );
  const schedule = schedules.find(({ enabled }) => enabled) ?? schedules[0];

  return (
    <Card>
      <AppText variant="caption" color="accent">
        When you reach for it most
      </AppText>
      <AppText role="heading" variant="sectionTitle">
        {formatTimeRange(peakGateHours, hourFormat)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatCount(gateCount, "gate")} came in these two hours this week.
      </AppText>
      <Button
        variant="text"
        size="small"
        icon={schedule?.enabled ? "checkmark" : "moon-outline"}
        title={schedule?.enabled ? "These are quiet hours" : "Make these quiet hours"}
        onPress={() =>
          navigation.navigate("QuietHoursEditor", {
            schedule: schedule && { ...schedule, enabled: true },
            prefill: { startTime, endTime },
          })
        }
        style={styles.link}
      />
    </Card>
  );
}
