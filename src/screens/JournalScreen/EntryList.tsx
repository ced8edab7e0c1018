import { type ReactElement, useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import type { JournalEntry, JournalKind } from "contracts/rows";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import type { JournalDraft } from "src/domain/journal/journalDrafts";
import { getSearchTerms, searchEntries } from "src/domain/journal/journalSearch";
import { JOURNAL_KIND_LABELS } from "src/domain/journal/journalTexts";
import { useAppSelector } from "src/hooks/store";
import { useStyles } from "src/hooks/useStyles";
import { selectJournalDrafts } from "src/redux/journal/journalDraftsSlice";
import { selectSortedEntries } from "src/redux/journal/journalSelectors";
import { DraftCard } from "src/screens/JournalScreen/DraftCard";
import { EmptyJournal } from "src/screens/JournalScreen/EmptyJournal";
import { EntryCard } from "src/screens/JournalScreen/EntryCard";
import { createStyles } from "src/screens/JournalScreen/JournalScreen.styles";
import { KindFilter } from "src/screens/JournalScreen/KindFilter";
import { useIndexedEntries } from "src/screens/JournalScreen/useIndexedEntries";
import { useNewEntry } from "src/screens/JournalScreen/useNewEntry";

export function EntryList({ query }: { query: string }): ReactElement {
  const styles = useStyles(createStyles);
  const [kind, setKind] = useState<JournalKind>();
  const openNewEntry = useNewEntry(kind);
  const drafts = useAppSelector(selectJournalDrafts);
  const entries = useAppSelector(selectSortedEntries);
  const indexedEntries = useIndexedEntries(entries);
  const terms = useMemo(() => getSearchTerms(query), [query]);
  const isSearching = terms.length > 0;

  const matches = useMemo(() => {
    const searchResults = terms.length > 0 ? searchEntries(indexedEntries ?? [], terms) : entries;
    return kind ? searchResults.filter((entry) => entry.kind === kind) : searchResults;
  }, [entries, indexedEntries, kind, terms]);
  const items: (JournalDraft | JournalEntry)[] = isSearching ? matches : [...drafts, ...matches];

  function renderEmptyList(): ReactElement {
    if (isSearching) {
      return indexedEntries ? (
        <EmptyState icon="search" title="No entries match" message="Try fewer or other words." />
      ) : (
        <LoadingState message="Searching…" />
      );
    }
    return kind ? (
      <EmptyState
        icon="create"
        title={`No ${JOURNAL_KIND_LABELS[kind].toLowerCase()}s yet`}
        action={{ title: "Write one", onPress: openNewEntry }}
      />
    ) : (
      <EmptyJournal />
    );
  }

  return (
    <>
      {(entries.length > 0 || kind !== undefined) && <KindFilter kind={kind} onChange={setKind} />}
      <FlatList
        // A different search or filter starts at the top, with only the first rows mounted.
        key={`${kind ?? "all"} ${terms.join(" ")}`}
        data={items}
        keyExtractor={(item) => ("values" in item ? `draft ${item.id}` : item.id)}
        renderItem={({ item }) => (
          <View style={styles.listRow}>
            {"values" in item ? (
              <DraftCard draft={item} />
            ) : (
              <EntryCard entry={item} dateTemplate="MMM D, YYYY" searchTerm={terms[0]} />
            )}
          </View>
        )}
        ListEmptyComponent={renderEmptyList()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}
