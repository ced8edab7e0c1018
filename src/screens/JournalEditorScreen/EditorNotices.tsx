import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { hasChanges, hasSameText } from "src/domain/journal/journalDrafts";
import { hasTextConflict } from "src/domain/journal/journalMerge";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { patchRows } from "src/redux/rows/writeRows";
import type { JournalEditorState } from "src/screens/JournalEditorScreen/useJournalEditor";

function ConflictCopyNotice({ entryId }: { entryId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const removeLabel = useAsyncAction(() =>
    dispatch(patchRows("journalEntries", [entryId], { conflictOfId: null })),
  );

  return (
    <Banner
      tone={removeLabel.hasFailed ? "error" : "info"}
      message={
        removeLabel.hasFailed
          ? "The label couldn’t be removed. Please try again."
          : "One entry had two different texts, so this version was kept separately."
      }
      action={{ title: "Remove label", onPress: removeLabel.run }}
    />
  );
}

/** Tells how the text on screen relates to the saved entry. */
export function EditorNotices({ editor }: { editor: JournalEditorState }): ReactElement | null {
  const { draft, entry, isClosing, showEntry } = editor;

  if (!entry) {
    return draft.isNew || isClosing ? null : (
      <Banner message="This entry was deleted on another device. Saving brings it back." />
    );
  }
  if (hasTextConflict(draft, entry)) {
    return <Banner message="This entry changed on another device. Saving keeps both versions." />;
  }
  if (!hasSameText(entry, draft.values) && !hasSameText(entry, draft.baseValues)) {
    return (
      <Banner
        message="This entry changed on another device."
        action={hasChanges(draft) ? undefined : { title: "Show", onPress: () => showEntry(entry) }}
      />
    );
  }
  if (editor.hasRestoredChanges && hasChanges(draft)) {
    return <Banner icon="pencil" message="This shows changes that you haven’t saved yet." />;
  }
  return entry.conflictOfId === null ? null : <ConflictCopyNotice entryId={entry.id} />;
}
