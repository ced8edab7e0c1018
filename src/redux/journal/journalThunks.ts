import type { JournalEntry } from "contracts/rows";
import type { JournalDraft } from "src/domain/journal/journalDrafts";
import { createConflictCopy, hasTextConflict, mergeDraft } from "src/domain/journal/journalMerge";
import { getEditFields } from "src/domain/rowEdits";
import { loadJournalDrafts, removeJournalDraft } from "src/redux/journal/journalDraftThunks";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { deleteRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

export function retryJournalLoad(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(loadJournalDrafts()), dispatch(loadDeferredTables())]);
  };
}

/** A copy that already exists stays as it is, because the user may have edited it. */
function writeConflictCopy(entry: JournalEntry): AppThunk {
  return (_dispatch, _getState, { clock, database }) =>
    database.tables.journalEntries.update([createConflictCopy(entry)], (storedCopy, copy) =>
      storedCopy?.deleted === false
        ? storedCopy
        : { ...copy, ...getEditFields(storedCopy, clock.now()) },
    );
}

/**
 * Writes the entry of `draft`. A stored text that the editor never showed becomes a separate entry,
 * which is written first so that an interrupted write loses neither text.
 */
export function writeJournalEntry(draft: JournalDraft): AppThunk {
  return async (dispatch, _getState, { clock, database }) => {
    let conflictingEntry: JournalEntry | undefined;
    await database.tables.journalEntries.update([draft], (storedEntry) => {
      conflictingEntry = hasTextConflict(draft, storedEntry) ? storedEntry : undefined;
      return conflictingEntry ?? mergeDraft(draft, storedEntry, clock.now());
    });
    if (conflictingEntry) {
      await dispatch(writeConflictCopy(conflictingEntry));
      // Based on the copied text, the draft conflicts again only if a pull has replaced that text.
      const { title, body } = conflictingEntry;
      const baseValues = { ...draft.baseValues, title: title ?? "", body };
      await dispatch(writeJournalEntry({ ...draft, baseValues }));
    }
  };
}

/** Removes the draft first, so that an interrupted deletion leaves no draft of a deleted entry. */
export function deleteJournalEntry(id: string): AppThunk {
  return async (dispatch) => {
    await dispatch(removeJournalDraft(id));
    await dispatch(deleteRows("journalEntries", [id]));
  };
}
