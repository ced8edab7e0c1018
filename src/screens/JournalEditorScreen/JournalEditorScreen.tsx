import { type ReactElement, useState } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import { JournalLoadState } from "src/components/JournalLoadState/JournalLoadState";
import { JournalLockBoundary } from "src/components/JournalLockBoundary/JournalLockBoundary";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import {
  createEditDraft,
  createNewEntryDraft,
  type JournalDraft,
  type JournalPrefill,
  resumeDraft,
} from "src/domain/journalDrafts";
import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { selectJournalDraft } from "src/redux/journal/journalDraftsSlice";
import { selectEntriesLoadStatus } from "src/redux/journal/journalSelectors";
import { rowSlices } from "src/redux/rows/rowSlices";
import { JournalEditor } from "src/screens/JournalEditorScreen/JournalEditor";

function NewEntryEditor(props: {
  prefill: JournalPrefill;
  answeredRequestId?: string;
}): ReactElement {
  const { prefill, answeredRequestId = null } = props;
  const { clock, identifiers } = useServices();
  const [initialDraft] = useState(() => {
    const source = { ...prefill, id: identifiers.createUuid(), createdAt: clock.now() };
    return { ...createNewEntryDraft(source, clock.getTimeZone()), answeredRequestId };
  });
  return <JournalEditor initialDraft={initialDraft} />;
}

/** Opens the stored draft of `entryId` if there is one, and otherwise the entry. */
function StoredEntryEditor(props: { entryId: string; onBack: () => void }): ReactElement {
  const { entryId, onBack } = props;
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

export function JournalEditorScreen(props: RootScreenProps<"JournalEditor">): ReactElement {
  const { params } = props.route;
  const goBack = (): void => props.navigation.goBack();

  return (
    <JournalLockBoundary onBack={goBack}>
      {"entryId" in params ? (
        <StoredEntryEditor entryId={params.entryId} onBack={goBack} />
      ) : (
        <NewEntryEditor {...params} />
      )}
    </JournalLockBoundary>
  );
}
