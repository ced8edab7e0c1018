import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { getLocalDate } from "contracts/timeZones";
import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { PendingMarker } from "src/components/PendingMarker/PendingMarker";
import { formatDate } from "src/domain/formatting";
import type { TimelineItem } from "src/domain/journal/timeline";
import { PRAYER_FOCUS_LABELS } from "src/domain/prayer/prayerSessions";
import { formatPrayerDuration } from "src/domain/prayer/prayerTexts";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { EntryCard } from "src/screens/JournalScreen/EntryCard";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import { size } from "src/style/layout";

export const TimelineRow = memo(function TimelineRow(props: TimelineItem): ReactElement {
  const { row, occurredAt } = props;
  const styles = useStyles(createStyles);
  const date = getLocalDate(occurredAt, useAppSelector(selectTimeZone));

  return (
    <View style={styles.timelineRow}>
      <View accessible aria-label={formatDate(date, "dddd, MMMM D")} style={styles.day}>
        <AppText variant="verse">{formatDate(date, "D")}</AppText>
        <AppText variant="tab" maxFontSizeMultiplier={1.3} color="textSecondary">
          {formatDate(date, "ddd")}
        </AppText>
      </View>
      {"body" in row ? (
        <View style={styles.fill}>
          <EntryCard entry={row} />
        </View>
      ) : (
        <View style={styles.log}>
          <View style={styles.note}>
            <Icon name="flame" color="accent" size={size.iconSm} />
            <AppText variant="secondary" color="textSecondary" style={styles.noteText}>
              {`Prayed ${formatPrayerDuration(row.completedSeconds)} · ${PRAYER_FOCUS_LABELS[row.focus]}`}
            </AppText>
          </View>
          <PendingMarker row={row} />
        </View>
      )}
    </View>
  );
});
