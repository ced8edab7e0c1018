import { type ReactElement, useState } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { JournalLoadState } from "src/components/JournalLoadState/JournalLoadState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { createEditDraft, type JournalDraft, resumeDraft } from "src/domain/journal/journalDrafts";
import { useAppSelector } from "src/hooks/store";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { selectJournalDraft } from "src/redux/journal/journalDraftsSlice";
import { selectEntriesLoadStatus } from "src/redux/journal/journalSelectors";
import { rowSlices } from "src/redux/rows/rowSlices";
import { JournalEditor } from "src/screens/JournalEditorScreen/JournalEditor";

interface Props {
  entryId: string;
  onBack: () => void;
}

/** Opens the stored draft of `entryId` if there is one, and otherwise the entry. */
export function StoredEntryEditor({ entryId, onBack }: Props): ReactElement {
  const loadStatus = useAppSelector(selectEntriesLoadStatus);
  const timeZone = useAppSelector(selectTimeZone);
  const entry = useAppSelector((state) => rowSlices.journalEntries.selectById(state, entryId));
  const storedDraft = useAppSelector((state) => selectJournalDraft(state, entryId));
  // Set once, so that a later change or deletion of the entry cannot replace the text on screen.
  const [initialDraft, setInitialDraft] = useState<JournalDraft>();

  if (initialDraft) {
    return <JournalEditor initialDraft={initialDraft} />;
  }
  const availableDraft = storedDraft
    ? resumeDraft(storedDraft, entry, timeZone)
    : entry && createEditDraft(entry, timeZone);
  if (loadStatus === "loaded" && availableDraft) {
    setInitialDraft(availableDraft);
  }
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      {loadStatus === "loaded" ? (
        <EmptyState
          icon="create"
          title="This entry has been deleted"
          action={{ title: "Go back", onPress: onBack }}
        />
      ) : (
        <JournalLoadState loadStatus={loadStatus} />
      )}
    </Screen>
  );
}
