import { nanoid } from "@reduxjs/toolkit";

import type { RootState } from "src/redux/rootReducer";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { IN_MEMORY_TABLES, rowSlices } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import { bindRowsToAccount } from "src/redux/sync/bindRowsToAccount";
import { pullChanges } from "src/redux/sync/pullChanges";
import { pushGateEvents, pushInMemoryTables } from "src/redux/sync/pushChanges";
import { createSyncSession, type SyncSession } from "src/redux/sync/syncSession";
import {
  deletedAccountFound,
  lastSyncedAtChanged,
  syncEnded,
  type SyncOutcome,
  syncStarted,
} from "src/redux/sync/syncSlice";
import { BackendError } from "src/services/backend/BackendClient";

function selectAreTablesLoaded(state: RootState): boolean {
  return IN_MEMORY_TABLES.every((table) => rowSlices[table].selectLoadStatus(state) === "loaded");
}

function isNetworkError(error: unknown): boolean {
  return error instanceof BackendError && ["unreachable", "timeout"].includes(error.code);
}

function isDeletedAccountError(error: unknown): boolean {
  return error instanceof BackendError && error.code === "account-deleted";
}

function transferChanges(session: SyncSession): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { clock }) => {
    if (!selectAreTablesLoaded(getState())) {
      await dispatch(loadDeferredTables());
    }
    const document = await dispatch(bindRowsToAccount(session));
    if (!document) {
      return "needsAccountChoice";
    }
    session.assertActive();
    dispatch(lastSyncedAtChanged(document.lastSyncedAt));
    // A table that failed to load may hold dirty rows that the push would miss.
    if (!selectAreTablesLoaded(getState())) {
      return "failed";
    }

    await dispatch(pushInMemoryTables(session));
    await dispatch(pullChanges(session));
    // Last, so that a long gate history does not delay the journal in either direction.
    await dispatch(pushGateEvents(session));

    // Every dirty row has had its result, so a remaining record is left from an interrupted sync.
    const { lastSyncedAt } = await session.patchDocument({
      lastSyncedAt: clock.now(),
      unconfirmedEdits: {},
    });
    session.assertActive();
    dispatch(lastSyncedAtChanged(lastSyncedAt));
    return "idle";
  };
}

/** Runs one sync of the account `uid`. No other sync may be active. It never rejects. */
export function runSync(uid: string): AppThunk {
  return async (dispatch, getState, { database, logger }) => {
    const sessionId = nanoid();
    const session = createSyncSession(sessionId, uid, database, getState);
    dispatch(syncStarted(sessionId));
    const outcome = await dispatch(transferChanges(session)).catch((error: unknown) => {
      if (session.isActive() && isDeletedAccountError(error)) {
        dispatch(deletedAccountFound(uid));
      } else if (session.isActive() && !isNetworkError(error)) {
        logger.logError(error);
      }
      return "failed" as const;
    });
    if (session.isActive()) {
      dispatch(syncEnded(outcome));
    }
  };
}
