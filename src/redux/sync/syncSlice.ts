import { createAction, createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SyncFields } from "contracts/rows";
import { authUserChanged } from "src/redux/auth/authSlice";
import { selectIsOnline } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { IN_MEMORY_TABLES, rowSlices } from "src/redux/rows/rowSlices";

type SyncStatus =
  | "idle"
  | "syncing"
  | "offline"
  | "failed"
  /** The rows on this device belong to another account. Nothing is transferred. */
  | "needsAccountChoice";

export type SyncOutcome = "idle" | "failed" | "needsAccountChoice";

interface SyncState {
  /** Identifies the only sync that may write. Resetting it cancels that sync. */
  activeSessionId: string | null;
  isSuspended: boolean;
  lastOutcome: SyncOutcome;
  /** The number of consecutive failed syncs. */
  failureCount: number;
  lastSyncedAt: number | null;
  /** By row key, the `updatedAt` of each edit that the server refused since the launch. */
  rejectedEdits: Record<string, number>;
  /** Counted in the database, because the state holds only recent gate events. */
  dirtyGateEventCount: number;
}

const initialState: SyncState = {
  activeSessionId: null,
  isSuspended: false,
  lastOutcome: "idle",
  failureCount: 0,
  lastSyncedAt: null,
  rejectedEdits: {},
  dirtyGateEventCount: 0,
};

const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStarted(state, action: PayloadAction<string>) {
      state.activeSessionId = action.payload;
    },
    syncEnded(state, action: PayloadAction<SyncOutcome>) {
      state.activeSessionId = null;
      state.lastOutcome = action.payload;
      state.failureCount = action.payload === "failed" ? state.failureCount + 1 : 0;
    },
    /** Cancels the active sync and starts none until `syncResumed`, a user change or a clear. */
    syncSuspended(state) {
      state.activeSessionId = null;
      state.isSuspended = true;
    },
    syncResumed(state) {
      state.isSuspended = false;
    },
    accountChoiceMade(state) {
      state.lastOutcome = "idle";
    },
    lastSyncedAtChanged(state, action: PayloadAction<number | null>) {
      state.lastSyncedAt = action.payload;
    },
    editRejected(state, action: PayloadAction<{ rowKey: string; updatedAt: number }>) {
      state.rejectedEdits[action.payload.rowKey] = action.payload.updatedAt;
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
export const {
  accountChoiceMade,
  dirtyGateEventsCounted,
  editRejected,
  lastSyncedAtChanged,
  syncEnded,
  syncResumed,
  syncStarted,
  syncSuspended,
} = syncSlice.actions;

/** The server reported that the signed-in account, whose uid is the payload, was deleted. */
export const deletedAccountFound = createAction<string>("sync/deletedAccountFound");

export const selectActiveSessionId = (state: RootState): string | null =>
  state.sync.activeSessionId;
export const selectIsSyncSuspended = (state: RootState): boolean => state.sync.isSuspended;
export const selectSyncFailureCount = (state: RootState): number => state.sync.failureCount;
export const selectRejectedEdits = (state: RootState): Record<string, number> =>
  state.sync.rejectedEdits;

/** Meaningful only while a user is signed in. */
export function selectSyncStatus(state: RootState): SyncStatus {
  const { activeSessionId, lastOutcome } = state.sync;
  if (lastOutcome !== "needsAccountChoice" && !selectIsOnline(state)) {
    return "offline";
  }
  return activeSessionId === null ? lastOutcome : "syncing";
}

/** When this device last completed a sync with the signed-in account, or null. */
export const selectLastSyncedAt = (state: RootState): number | null => state.sync.lastSyncedAt;

const dirtyRowCountSelectors = IN_MEMORY_TABLES.map((table) =>
  createSelector(
    [(state: RootState): SyncFields[] => rowSlices[table].selectAllIncludingDeleted(state)],
    // The deletion of a row that no account has seen is not a change that could be lost.
    (rows) => rows.filter((row) => row.dirty && !(row.deleted && row.serverVersion === 0)).length,
  ),
);

/**
 * The number of rows with a change that no account holds. While no user is signed in, dispatch
 * `countDirtyGateEvents` first: it reads the whole gate history, so the launch does not.
 */
export function selectPendingRowCount(state: RootState): number {
  return dirtyRowCountSelectors.reduce(
    (rowCount, selectDirtyRowCount) => rowCount + selectDirtyRowCount(state),
    state.sync.dirtyGateEventCount,
  );
}
