import { type JournalDraft, journalDraftSchema } from "src/domain/journal/journalDrafts";
import {
  draftRemoved,
  draftsLoaded,
  draftsLoadFailed,
  draftStored,
} from "src/redux/journal/journalDraftsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { DocumentDefinition } from "src/services/database/documentStore";

const DRAFT_NAME_PREFIX = "journalDraft:";

function getDraftDocument(id: string): DocumentDefinition<JournalDraft> {
  return { name: DRAFT_NAME_PREFIX + id, schema: journalDraftSchema };
}

export function readJournalDrafts(): AppThunk<Promise<JournalDraft[]>> {
  return (_dispatch, _getState, { database }) =>
    database.documents.readAll(DRAFT_NAME_PREFIX, journalDraftSchema);
}

/** A failure sets the load status. */
export function loadJournalDrafts(): AppThunk {
  return async (dispatch, _getState, { logger }) => {
    try {
      dispatch(draftsLoaded(await dispatch(readJournalDrafts())));
    } catch (error) {
      logger.logError(error);
      dispatch(draftsLoadFailed());
    }
  };
}

export function storeJournalDraft(draft: JournalDraft): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.documents.write(getDraftDocument(draft.id), draft);
    dispatch(draftStored(draft));
  };
}

export function removeJournalDraft(id: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.documents.remove(getDraftDocument(id));
    dispatch(draftRemoved(id));
  };
}
