import { getAccountErrorCode, limitToAuthTimeout } from "src/redux/account/accountErrors";
import { noticeChanged } from "src/redux/account/accountSlice";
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
    await limitToAuthTimeout(authClient.reauthenticate(credential));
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

export function leaveDeletedAccount(): AppThunk {
  return async (dispatch) => {
    await dispatch(detachFromDeletedAccount());
    await dispatch(cancelLinkRequest());
    await dispatch(signOut());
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

/**
 * Rejects with the code "recent-sign-in-required" if `reauthenticate` must come first. Safe to
 * repeat: local data changes only after the server has confirmed the deletion.
 */
export function deleteAccount(localDataChoice: LocalDataChoice): AppThunk {
  return async (dispatch, _getState, { backendClient }) => {
    const request = (await dispatch(unlockJournal())) && (await dispatch(buildDeletionRequest()));
    if (!request) {
      return;
    }
    // A concurrent sync would find the deletion and sign out before localDataChoice is applied.
    dispatch(syncSuspended());
    try {
      await backendClient.call("deleteAccount", request);
      await dispatch(leaveDeletedAccount());
    } catch (error) {
      dispatch(syncResumed());
      throw error;
    }
    if (localDataChoice === "erase") {
      await dispatch(eraseDeletedAccountData());
    } else {
      dispatch(noticeChanged("accountDeleted"));
    }
  };
}
