import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type JournalDraft, journalDraftSchema } from "src/domain/journalDrafts";
import type { RootState } from "src/redux/rootReducer";
import type { LoadStatus, TableState } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import type { DocumentDefinition } from "src/services/database/documentStore";

const DRAFT_NAME_PREFIX = "journalDraft:";

const adapter = createEntityAdapter<JournalDraft>({
  sortComparer: (first, second) => second.createdAt - first.createdAt,
});
const initialState: TableState<JournalDraft> = adapter.getInitialState({ loadStatus: "loading" });

const journalDraftsSlice = createSlice({
  name: "journalDrafts",
  initialState,
  reducers: {
    draftsLoaded(state, action: PayloadAction<JournalDraft[]>) {
      adapter.setAll(state, action.payload);
      state.loadStatus = "loaded";
    },
    draftsLoadFailed(state) {
      state.loadStatus = "failed";
    },
    draftStored: (state, action: PayloadAction<JournalDraft>) => adapter.setOne(state, action),
    draftRemoved: (state, action: PayloadAction<string>) => adapter.removeOne(state, action),
  },
});

export const journalDraftsReducer = journalDraftsSlice.reducer;
export const { draftStored } = journalDraftsSlice.actions;
const { draftRemoved, draftsLoaded, draftsLoadFailed } = journalDraftsSlice.actions;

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

export const { selectAll: selectJournalDrafts } = adapter.getSelectors(
  (state: RootState) => state.journalDrafts,
);
export const selectJournalDraft = (state: RootState, id: string): JournalDraft | undefined =>
  state.journalDrafts.entities[id];
export const selectDraftsLoadStatus = (state: RootState): LoadStatus =>
  state.journalDrafts.loadStatus;
