import { type ReactElement, useState } from "react";

import { IconButton } from "src/components/IconButton/IconButton";
import { JournalLoadState } from "src/components/JournalLoadState/JournalLoadState";
import { JournalLockBoundary } from "src/components/JournalLockBoundary/JournalLockBoundary";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SearchField } from "src/components/SearchField/SearchField";
import { SegmentedControl } from "src/components/SegmentedControl/SegmentedControl";
import { useAppSelector } from "src/hooks/store";
import {
  selectEntriesLoadStatus,
  selectTimelineLoadStatus,
} from "src/redux/journal/journalSelectors";
import { EntryList } from "src/screens/JournalScreen/EntryList";
import { Timeline } from "src/screens/JournalScreen/Timeline";
import { useNewEntry } from "src/screens/JournalScreen/useNewEntry";

const SEGMENTS = [
  { value: "entries", label: "Entries" },
  { value: "timeline", label: "Timeline" },
] as const;

function JournalContent(): ReactElement {
  const openNewEntry = useNewEntry();
  const [segment, setSegment] = useState<"entries" | "timeline">("entries");
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const showsEntries = segment === "entries" || query !== null;
  const loadStatus = useAppSelector(
    showsEntries ? selectEntriesLoadStatus : selectTimelineLoadStatus,
  );

  const actions = (
    <>
      {query === null ? (
        <IconButton icon="search" label="Search" onPress={() => setQuery("")} />
      ) : (
        <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
      )}
      <IconButton variant="filled" icon="add" label="New entry" onPress={openNewEntry} />
    </>
  );
  const header = (
    <>
      <ScreenHeader title="Journal" actions={actions} />
      {query === null ? (
        <SegmentedControl label="View" options={SEGMENTS} value={segment} onChange={setSegment} />
      ) : (
        <SearchField autoFocus label="Search your journal" query={query} onChange={setQuery} />
      )}
    </>
  );

  return (
    <Screen layout={loadStatus === "loaded" ? "fill" : "scroll"} header={header}>
      {loadStatus !== "loaded" && <JournalLoadState loadStatus={loadStatus} />}
      {loadStatus === "loaded" && (showsEntries ? <EntryList query={query ?? ""} /> : <Timeline />)}
    </Screen>
  );
}

export function JournalScreen(): ReactElement {
  return (
    <JournalLockBoundary>
      <JournalContent />
    </JournalLockBoundary>
  );
}
