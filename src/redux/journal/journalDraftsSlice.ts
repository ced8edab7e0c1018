import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { JournalDraft } from "src/domain/journal/journalDrafts";
import type { RootState } from "src/redux/rootReducer";
import type { LoadStatus } from "src/redux/rows/loadStatus";
import type { TableState } from "src/redux/rows/rowSlices";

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
export const { draftRemoved, draftsLoaded, draftsLoadFailed, draftStored } =
  journalDraftsSlice.actions;

export const { selectAll: selectJournalDrafts } = adapter.getSelectors(
  (state: RootState) => state.journalDrafts,
);
export const selectJournalDraft = (state: RootState, id: string): JournalDraft | undefined =>
  state.journalDrafts.entities[id];
export const selectDraftsLoadStatus = (state: RootState): LoadStatus =>
  state.journalDrafts.loadStatus;
