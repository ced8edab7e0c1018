import { selectIsAuthRestored, selectSignedInUser } from "src/redux/auth/authSlice";
import { selectIsLaunched } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import type { AppThunk } from "src/redux/storeTypes";
import { runSync } from "src/redux/sync/runSync";
import { createSyncDocument, SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import {
  accountChoiceMade,
  dirtyGateEventsCounted,
  selectActiveSessionId,
  selectIsSyncSuspended,
  selectSyncStatus,
  syncSuspended,
} from "src/redux/sync/syncSlice";
import { waitForState } from "src/redux/waitForState";

function waitForActiveSync(): AppThunk {
  return waitForState((state) => selectActiveSessionId(state) === null);
}

/** The user whose rows a sync may transfer now, or undefined. */
function selectSyncableUid(state: RootState): string | undefined {
  const isBlocked =
    !selectIsLaunched(state) ||
    selectIsSyncSuspended(state) ||
    selectSyncStatus(state) === "needsAccountChoice";
  return isBlocked ? undefined : selectSignedInUser(state)?.uid;
}

/**
 * Resolves when a sync that started after this call has ended, or at once if none can start. It
 * never rejects: `selectSyncStatus` has the outcome.
 */
export function syncNow(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(waitForState(selectIsAuthRestored));
    await dispatch(waitForActiveSync());
    const uid = selectSyncableUid(getState());
    // Of the calls that waited for the same sync, the first starts the next one for them all.
    const isFirstCall = selectActiveSessionId(getState()) === null;
    await dispatch(isFirstCall && uid !== undefined ? runSync(uid) : waitForActiveSync());
  };
}

/** Resolves `needsAccountChoice`: uploads every row on this device to the signed-in account. */
export function mergeIntoCurrentAccount(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const user = selectSignedInUser(getState());
    if (user && selectSyncStatus(getState()) === "needsAccountChoice") {
      await database.documents.write(SYNC_DOCUMENT, createSyncDocument(user.uid));
      dispatch(accountChoiceMade());
      await dispatch(syncNow());
    }
  };
}

/**
 * Dispatch once the server has confirmed the deletion, and before signing out. The next sign-in then
 * uploads the local rows without `needsAccountChoice`.
 */
export function detachFromDeletedAccount(deletedUid: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    // Until the sign-out, a sync would bind the rows to the deleted account again.
    dispatch(syncSuspended());
    const { value: document } = await database.documents.read(SYNC_DOCUMENT);
    if (document?.uid === deletedUid) {
      await database.documents.write(SYNC_DOCUMENT, createSyncDocument(null));
    }
  };
}

/**
 * Dispatch before clearing the database, and `syncResumed` if that fails. The next sync then pulls
 * the rows that a partial clear removed.
 */
export function prepareSyncForClear(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(syncSuspended());
    const { value: document } = await database.documents.read(SYNC_DOCUMENT);
    if (document) {
      await database.documents.write(SYNC_DOCUMENT, { ...document, lastPulledAt: null });
    }
  };
}

/** Updates the gate events' share of `selectPendingRowCount`. */
export function countDirtyGateEvents(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(dirtyGateEventsCounted(await database.gateEvents.countDirty()));
  };
}
