import { createAction, createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type SyncFields, TABLE_NAMES } from "contracts/rows";
import { authUserChanged } from "src/redux/auth/authSlice";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";

export type SyncStatus =
  | "idle"
  | "syncing"
  | "offline"
  | "failed"
  /** The rows on this device belong to another account. Nothing is transferred. */
  | "needsAccountChoice";

interface SyncState {
  status: Exclude<SyncStatus, "offline">;
  lastSyncedAt: number | null;
  /** Counted in the database, because the state holds only recent gate events. */
  dirtyGateEventCount: number;
}

const initialState: SyncState = { status: "idle", lastSyncedAt: null, dirtyGateEventCount: 0 };

const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<SyncState["status"]>) {
      state.status = action.payload;
    },
    lastSyncedAtChanged(state, action: PayloadAction<number | null>) {
      state.lastSyncedAt = action.payload;
    },
    dirtyGateEventsCounted(state, action: PayloadAction<number>) {
      state.dirtyGateEventCount = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(authUserChanged, ({ dirtyGateEventCount }) => ({
      ...initialState,
      dirtyGateEventCount,
    })),
});

export const syncReducer = syncSlice.reducer;
export const { dirtyGateEventsCounted, lastSyncedAtChanged, syncStatusChanged } = syncSlice.actions;

/** Asks for a sync at once, whatever the retry delay. */
export const syncRequested = createAction("sync/syncRequested");

/** Meaningful only while a user is signed in. */
export function selectSyncStatus(state: RootState): SyncStatus {
  const { status } = state.sync;
  return status === "needsAccountChoice" || selectIsOnline(state) ? status : "offline";
}

/** When this device last completed a sync with the signed-in account, or null. */
export const selectLastSyncedAt = (state: RootState): number | null => state.sync.lastSyncedAt;

const dirtyRowCountSelectors = TABLE_NAMES.filter((table) => table !== "gateEvents").map((table) =>
  createSelector(
    [(state: RootState): SyncFields[] => rowSlices[table].selectAllIncludingDeleted(state)],
    // The deletion of a row that no account has seen is not a change that could be lost.
    (rows) => rows.filter((row) => row.dirty && !(row.deleted && row.serverVersion === 0)).length,
  ),
);

/** The number of rows with a change that no account holds, whether or not a user is signed in. */
export function selectPendingRowCount(state: RootState): number {
  return dirtyRowCountSelectors.reduce(
    (rowCount, selectDirtyRowCount) => rowCount + selectDirtyRowCount(state),
    state.sync.dirtyGateEventCount,
  );
}
