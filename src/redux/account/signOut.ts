import { SESSION_UID_DOCUMENT } from "src/redux/account/accountDocuments";
import { unregisterBeforeSignOut } from "src/redux/push/pushRegistration";
import type { AppThunk } from "src/redux/storeTypes";

/** Ends the session. Local rows stay on the device, including those that have not synced. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { authClient, database, logger }) => {
    await dispatch(unregisterBeforeSignOut());
    // A storage failure must not prevent the sign-out. It causes only an unnecessary notice.
    await database.documents
      .remove(SESSION_UID_DOCUMENT)
      .catch((error: unknown) => logger.logError(error));
    await authClient.signOut();
  };
}
