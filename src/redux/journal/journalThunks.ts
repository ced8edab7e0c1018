import type { JournalEntry } from "contracts/rows";
import type { JournalDraft } from "src/domain/journalDrafts";
import { createConflictCopy, hasTextConflict, mergeDraft } from "src/domain/journalMerge";
import { loadJournalDrafts, removeJournalDraft } from "src/redux/journal/journalDraftsSlice";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { deleteRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

export function retryJournalLoad(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(loadJournalDrafts()), dispatch(loadDeferredTables())]);
  };
}

/**
 * Writes the entry of `draft`. A stored text that the editor never showed becomes a separate entry,
 * which is written first so that an interrupted write loses neither text.
 */
export function writeJournalEntry(draft: JournalDraft): AppThunk {
  return (_dispatch, _getState, { clock, database, identifiers }) => {
    const now = clock.now();
    let conflictingEntry: JournalEntry | undefined;
    const steps = [
      { step: "detectConflict", id: draft.id },
      { step: "writeCopy", id: identifiers.createUuid() },
      { step: "writeEntry", id: draft.id },
    ] as const;

    return database.tables.journalEntries.update([...steps], (storedEntry, { step, id }) => {
      switch (step) {
        case "detectConflict":
          conflictingEntry = hasTextConflict(draft, storedEntry) ? storedEntry : undefined;
          return storedEntry;
        case "writeCopy":
          return conflictingEntry && createConflictCopy(conflictingEntry, id, now);
        case "writeEntry":
          return mergeDraft(draft, storedEntry, now);
      }
    });
  };
}

/** Removes the draft first, so that an interrupted deletion leaves no draft of a deleted entry. */
export function deleteJournalEntry(id: string): AppThunk {
  return async (dispatch) => {
    await dispatch(removeJournalDraft(id));
    await dispatch(deleteRows("journalEntries", [id]));
  };
}
