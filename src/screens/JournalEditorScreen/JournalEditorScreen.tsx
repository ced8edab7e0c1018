import type { ReactElement } from "react";

import { JournalLockBoundary } from "src/components/JournalLockBoundary/JournalLockBoundary";
import type { RootScreenProps } from "src/navigation/routes";
import { NewEntryEditor } from "src/screens/JournalEditorScreen/NewEntryEditor";
import { StoredEntryEditor } from "src/screens/JournalEditorScreen/StoredEntryEditor";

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
