import { selectSignedInUser } from "src/redux/auth/authSlice";
import type { AppThunk } from "src/redux/storeTypes";
import { createSyncDocument, syncDocumentDefinition } from "src/redux/sync/syncDocument";
import { syncRequested } from "src/redux/sync/syncSlice";

/** Resolves when the sync has ended. It never rejects: `selectSyncStatus` has the outcome. */
export function syncNow(): AppThunk {
  return (dispatch) => {
    dispatch(syncRequested());
    return Promise.resolve();
  };
}

/** Answers `needsAccountChoice`: uploads every row on this device to the signed-in account. */
export function mergeIntoCurrentAccount(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const user = selectSignedInUser(getState());
    if (user) {
      await database.documents.write(syncDocumentDefinition, createSyncDocument(user.uid));
      await dispatch(syncNow());
    }
  };
}

/**
 * Dispatch after `deleteAccount` has succeeded and before signing out, if the local rows stay. The
 * next sign-in then uploads them all without `needsAccountChoice`.
 */
export function detachFromDeletedAccount(): AppThunk {
  return (_dispatch, _getState, { database }) =>
    database.documents.write(syncDocumentDefinition, createSyncDocument(null));
}
