import { useState } from "react";

import type { JournalEntry } from "contracts/rows";
import {
  createEditDraft,
  hasChanges,
  type JournalDraft,
  type JournalValues,
} from "src/domain/journal/journalDrafts";
import { type JournalErrors, validateJournalValues } from "src/domain/journal/journalValidation";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { type AsyncAction, useAsyncAction } from "src/hooks/useAsyncAction";
import { useLeaveAfterSave } from "src/hooks/useLeaveAfterSave";
import { useServices } from "src/hooks/useServices";
import { selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import { removeJournalDraft, storeJournalDraft } from "src/redux/journal/journalDraftThunks";
import { deleteJournalEntry, writeJournalEntry } from "src/redux/journal/journalThunks";
import { rowSlices } from "src/redux/rows/rowSlices";
import { patchRows } from "src/redux/rows/writeRows";
import { useDraftAutosave } from "src/screens/JournalEditorScreen/useDraftAutosave";

export interface JournalEditorState {
  draft: JournalDraft;
  /** The saved entry as it is now; undefined if it is new or has been deleted. */
  entry: JournalEntry | undefined;
  errors: JournalErrors;
  /** Whether the editor opened on a stored draft of a saved entry. */
  hasRestoredChanges: boolean;
  hasAttemptedSave: boolean;
  hasAutosaveFailed: boolean;
  /** Whether a save or deletion is running or has finished. */
  isClosing: boolean;
  /** Whether a save or deletion has finished. */
  isClosed: boolean;
  changeValues: (changes: Partial<JournalValues>) => void;
  /** Replaces the text on screen with that of `savedEntry`. */
  showEntry: (savedEntry: JournalEntry) => void;
  save: AsyncAction<[]>;
  deleteEntry: AsyncAction<[]>;
  keepDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** The text lives here and not in the store, so that a keystroke re-renders only the editor. */
export function useJournalEditor(initialDraft: JournalDraft): JournalEditorState {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const autosave = useDraftAutosave();
  const { isSaved, markSaved } = useLeaveAfterSave();
  const [draft, setDraft] = useState(initialDraft);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const entry = useAppSelector((state) => rowSlices.journalEntries.selectById(state, draft.id));
  const timeZone = useAppSelector(selectTimeZone);
  const errors = validateJournalValues(draft.values, useAppSelector(selectToday));

  function changeDraft(nextDraft: JournalDraft): void {
    setDraft(nextDraft);
    autosave.schedule(nextDraft);
  }

  // Every step can be repeated, so a retry after any failure creates no second entry.
  const save = useAsyncAction(async () => {
    setHasAttemptedSave(true);
    autosave.flush();
    if (Object.values(errors).some(Boolean)) {
      return;
    }
    if (!entry || hasChanges(draft)) {
      await dispatch(writeJournalEntry(draft));
      setDraft({ ...draft, isNew: false, baseValues: draft.values });
    }
    if (draft.answeredRequestId !== null) {
      await dispatch(
        patchRows("prayerRequests", [draft.answeredRequestId], { status: "answered" }),
      );
    }
    await dispatch(removeJournalDraft(draft.id));
    haptics.playSuccess();
    markSaved();
  });

  const deleteEntry = useAsyncAction(async () => {
    autosave.flush();
    await dispatch(deleteJournalEntry(draft.id));
    markSaved();
  });

  return {
    draft,
    entry,
    errors,
    hasRestoredChanges: !initialDraft.isNew && hasChanges(initialDraft),
    hasAttemptedSave,
    hasAutosaveFailed: autosave.hasFailed,
    isClosing: save.isRunning || deleteEntry.isRunning || isSaved,
    isClosed: isSaved,
    changeValues: (changes) => changeDraft({ ...draft, values: { ...draft.values, ...changes } }),
    showEntry: (savedEntry) => changeDraft(createEditDraft(savedEntry, timeZone)),
    save,
    deleteEntry,
    keepDraft() {
      autosave.flush();
      return dispatch(storeJournalDraft(draft));
    },
    discardDraft() {
      autosave.flush();
      return dispatch(removeJournalDraft(draft.id));
    },
  };
}
