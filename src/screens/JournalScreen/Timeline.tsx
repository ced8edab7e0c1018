import { type ReactElement, useCallback, useState } from "react";
import { SectionList, View, type ViewToken } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { OptionButton } from "src/components/OptionButton/OptionButton";
import { formatDate } from "src/domain/formatting";
import {
  listMonthsFromYear,
  type TimelineItem,
  type TimelineMonth,
} from "src/domain/journal/timeline";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectToday } from "src/redux/device/deviceSlice";
import { selectTimelineMonths } from "src/redux/journal/journalSelectors";
import { EmptyJournal } from "src/screens/JournalScreen/EmptyJournal";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import { TimelineRow } from "src/screens/JournalScreen/TimelineRow";

type TimelineViewToken = Omit<ViewToken, "section"> & { section?: TimelineMonth };

/** SectionList also passes each section here when it reports viewable headers. */
function getItemKey(item: TimelineItem | TimelineMonth): string {
  return "row" in item ? item.row.id : item.key;
}

/**
 * A year jump mounts a new list that starts at that year. Scrolling to it could only estimate the
 * offset, because the heights of the unmounted rows above it are unknown.
 */
export function Timeline(): ReactElement {
  const styles = useStyles(createStyles);
  const months = useAppSelector(selectTimelineMonths);
  const currentYear = Number(useAppSelector(selectToday).slice(0, 4));
  // `maxYear` is Infinity while the list starts at the newest year, so that it includes a new one.
  const [jump, setJump] = useState({ maxYear: Infinity, count: 0 });
  const [scrolledYear, setScrolledYear] = useState<number>();

  const years = [...new Set(months.map(({ year }) => year))];
  // A deletion can empty the chosen year and every year before it.
  const startYear = years.find((year) => year <= jump.maxYear) ?? years.at(-1) ?? currentYear;
  const newerYear = years[years.indexOf(startYear) - 1];

  const trackScrolledYear = useCallback((info: { viewableItems: TimelineViewToken[] }) => {
    setScrolledYear((year) => info.viewableItems[0]?.section?.year ?? year);
  }, []);

  function jumpToYear(year: number): void {
    setJump({ maxYear: year === years[0] ? Infinity : year, count: jump.count + 1 });
    setScrolledYear(undefined);
  }

  return (
    <View style={styles.fill}>
      <SectionList<TimelineItem, TimelineMonth>
        key={jump.count}
        sections={listMonthsFromYear(months, startYear)}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <TimelineRow {...item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.monthHeader}>
            <AppText role="heading" variant="sectionTitle" maxFontSizeMultiplier={1.5}>
              {formatDate(`${section.key}-01`, section.year === currentYear ? "MMMM" : "MMMM YYYY")}
            </AppText>
          </View>
        )}
        ListHeaderComponent={
          newerYear === undefined ? null : (
            <Button
              variant="text"
              size="small"
              icon="arrow-up"
              title={`Go to ${newerYear}`}
              onPress={() => jumpToYear(newerYear)}
              style={styles.newerButton}
            />
          )
        }
        ListEmptyComponent={EmptyJournal}
        stickySectionHeadersEnabled
        onViewableItemsChanged={trackScrolledYear}
        contentContainerStyle={styles.list}
      />
      {years.length > 0 && (
        <View style={styles.yearButton}>
          <OptionButton
            label="Jump to a year"
            options={years.map((year) => ({ value: year, label: String(year) }))}
            value={scrolledYear ?? startYear}
            onChange={jumpToYear}
          />
        </View>
      )}
    </View>
  );
}
