import { memo, type ReactElement, useState } from "react";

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

interface HeaderProps {
  isSearchOpen: boolean;
  onQueryChange: (query: string | null) => void;
}

const JournalHeader = memo(function JournalHeader(props: HeaderProps): ReactElement {
  const { isSearchOpen, onQueryChange } = props;
  const openNewEntry = useNewEntry();
  const actions = (
    <>
      {isSearchOpen ? (
        <IconButton icon="close" label="Close search" onPress={() => onQueryChange(null)} />
      ) : (
        <IconButton icon="search" label="Search" onPress={() => onQueryChange("")} />
      )}
      <IconButton variant="filled" icon="add" label="New entry" onPress={openNewEntry} />
    </>
  );
  return <ScreenHeader title="Journal" actions={actions} />;
});

function JournalContent(): ReactElement {
  const [segment, setSegment] = useState<"entries" | "timeline">("entries");
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const showsEntries = segment === "entries" || query !== null;
  const loadStatus = useAppSelector(
    showsEntries ? selectEntriesLoadStatus : selectTimelineLoadStatus,
  );

  const header = (
    <>
      <JournalHeader isSearchOpen={query !== null} onQueryChange={setQuery} />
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
