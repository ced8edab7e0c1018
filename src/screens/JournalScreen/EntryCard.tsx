import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { JournalEntry, JournalKind } from "contracts/rows";
import { getLocalDate } from "contracts/timeZones";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { Icon, type IconName } from "src/components/Icon/Icon";
import { PendingMarker } from "src/components/PendingMarker/PendingMarker";
import { formatDate } from "src/domain/formatting";
import { getEntryExcerpt } from "src/domain/journal/journalSearch";
import { formatPrayedPeriod, JOURNAL_KIND_LABELS } from "src/domain/journal/journalTexts";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import type { ColorName } from "src/style/colors";
import { size } from "src/style/layout";

const KIND_APPEARANCES: Record<JournalKind, { icon: IconName; color: ColorName }> = {
  reflection: { icon: "book", color: "accent" },
  answered_prayer: { icon: "sparkles", color: "success" },
  prayer_note: { icon: "create", color: "accent" },
};

interface Props {
  entry: JournalEntry;
  /** A dayjs template for the date of writing. Without it, no date is shown. */
  dateTemplate?: string;
  /** The excerpt starts near this normalized term. */
  searchTerm?: string;
}

export const EntryCard = memo(function EntryCard(props: Props): ReactElement {
  const { entry, dateTemplate, searchTerm } = props;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const { icon, color } = KIND_APPEARANCES[entry.kind];
  const excerpt = getEntryExcerpt(entry.body, searchTerm);
  const prayedPeriod = formatPrayedPeriod(entry.prayedSince, entry.answeredOn);

  return (
    <Card onPress={() => navigation.navigate("JournalEditor", { entryId: entry.id })}>
      <View style={styles.captionRow}>
        <Icon name={icon} color={color} size={size.iconSm} />
        <AppText variant="caption" color={color} style={styles.noteText}>
          {JOURNAL_KIND_LABELS[entry.kind]}
        </AppText>
        {dateTemplate && (
          <AppText variant="secondary" color="textSecondary" style={styles.captionDate}>
            {formatDate(getLocalDate(entry.createdAt, timeZone), dateTemplate)}
          </AppText>
        )}
      </View>
      {entry.title === null ? (
        <AppText variant="journal" numberOfLines={3}>
          {excerpt}
        </AppText>
      ) : (
        <>
          <AppText variant="sectionTitle" numberOfLines={2}>
            {entry.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        </>
      )}
      {prayedPeriod && (
        <AppText variant="secondary" color="success">
          {prayedPeriod}
        </AppText>
      )}
      {entry.conflictOfId !== null && (
        <View style={styles.note}>
          <Icon name="copy-outline" color="accent" size={size.iconSm} />
          <AppText variant="label" color="accent" style={styles.noteText}>
            Kept as a second version
          </AppText>
        </View>
      )}
      <PendingMarker row={entry} />
    </Card>
  );
});
