import {
  PENDING_ERASE_UID_DOCUMENT,
  SESSION_UID_DOCUMENT,
} from "src/redux/account/accountDocuments";
import { getAccountErrorCode } from "src/redux/account/accountErrors";
import { noticeChanged } from "src/redux/account/accountSlice";
import { waitWithAuthTimeout } from "src/redux/account/authTimeout";
import { cancelLinkRequest, finishLinkRequest } from "src/redux/account/emailLinks";
import { signOut } from "src/redux/account/signOut";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import type { AppThunk } from "src/redux/storeTypes";
import { syncResumed, syncSuspended } from "src/redux/sync/syncSlice";
import { detachFromDeletedAccount } from "src/redux/sync/syncThunks";
import type { SignInCredential } from "src/services/auth/AuthClient";

export type LocalDataChoice = "keep" | "erase";

export function reauthenticate(credential: SignInCredential): AppThunk {
  return async (dispatch, _getState, { authClient }) => {
    await waitWithAuthTimeout(authClient.reauthenticate(credential));
    await dispatch(finishLinkRequest(credential));
  };
}

/** Resolves with null if the user cancels Apple's sheet. */
function buildDeletionRequest(): AppThunk<
  Promise<{ appleAuthorizationCode: string | null } | null>
> {
  return async (dispatch, getState, { identityProviders }) => {
    const usesApple = selectSignedInUser(getState())?.providers.includes("apple");
    if (!usesApple || !identityProviders.isAppleAvailable()) {
      return { appleAuthorizationCode: null };
    }
    const authorization = await identityProviders.requestAppleAuthorization();
    if (!authorization) {
      return null;
    }
    try {
      await dispatch(reauthenticate(authorization.credential));
      return { appleAuthorizationCode: authorization.authorizationCode };
    } catch (error) {
      // The device has another Apple ID, or an interrupted deletion has removed the user. The server
      // still requires a recent sign-in in the first case.
      if (getAccountErrorCode(error) === "user-mismatch") {
        return { appleAuthorizationCode: null };
      }
      throw error;
    }
  };
}

function eraseDeletedAccountData(): AppThunk {
  return async (dispatch, _getState, { logger }) => {
    try {
      await dispatch(clearLocalData());
      dispatch(noticeChanged("accountDeletedAndErased"));
    } catch (error) {
      logger.logError(error);
      dispatch(noticeChanged("eraseFailed"));
    }
  };
}

function cleanUpDeletedAccount(uid: string, localDataChoice: LocalDataChoice): AppThunk {
  return async (dispatch, getState, { database }) => {
    await dispatch(detachFromDeletedAccount(uid));
    await dispatch(cancelLinkRequest());
    await (selectSignedInUser(getState())
      ? dispatch(signOut())
      : database.documents.remove(SESSION_UID_DOCUMENT));
    if (localDataChoice === "erase") {
      await dispatch(eraseDeletedAccountData());
    } else {
      dispatch(noticeChanged("accountDeleted"));
    }
  };
}

/** Handles a deletion of `uid` that another device requested, or whose response was lost. */
export function finishAccountDeletion(uid: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    // A further sync would report the same deletion again.
    dispatch(syncSuspended());
    const { value: pendingEraseUid } = await database.documents.read(PENDING_ERASE_UID_DOCUMENT);
    await dispatch(cleanUpDeletedAccount(uid, pendingEraseUid === uid ? "erase" : "keep"));
  };
}

/**
 * Rejects with the code "recent-sign-in-required" if `reauthenticate` must come first. Safe to
 * repeat: local data changes only after the server has confirmed the deletion.
 */
export function deleteAccount(localDataChoice: LocalDataChoice): AppThunk {
  return async (dispatch, getState, { backendClient, database }) => {
    if (!(await dispatch(unlockJournal()))) {
      return;
    }
    const request = await dispatch(buildDeletionRequest());
    const uid = selectSignedInUser(getState())?.uid;
    if (!request || uid === undefined) {
      return;
    }
    // A concurrent sync would cancel the pending erase, or finish the deletion a second time.
    dispatch(syncSuspended());
    try {
      // Stored first, because the server may delete the account although the call fails.
      await (localDataChoice === "erase"
        ? database.documents.write(PENDING_ERASE_UID_DOCUMENT, uid)
        : database.documents.remove(PENDING_ERASE_UID_DOCUMENT));
      await backendClient.call("deleteAccount", request);
      await dispatch(cleanUpDeletedAccount(uid, localDataChoice));
    } catch (error) {
      dispatch(syncResumed());
      throw error;
    }
  };
}
