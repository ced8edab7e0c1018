import { SESSION_UID_DOCUMENT } from "src/redux/account/accountDocuments";
import { noticeChanged } from "src/redux/account/accountSlice";
import { finishAccountDeletion } from "src/redux/account/deleteAccount";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import type { AppThunk } from "src/redux/storeTypes";

/** Firebase ends the session of a deleted, disabled or revoked user without telling which it was. */
function handleEndedSession(uid: string): AppThunk {
  return async (dispatch, getState, { backendClient, database }) => {
    const { isDeleted } = await backendClient.call("getAccountStatus", { uid });
    if (selectSignedInUser(getState())) {
      return;
    }
    if (isDeleted) {
      await dispatch(finishAccountDeletion(uid));
    } else {
      await database.documents.remove(SESSION_UID_DOCUMENT);
      dispatch(noticeChanged("sessionEnded"));
    }
  };
}

/** Records the current session, or reports the end of the recorded one. Run one call at a time. */
export function checkSession(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { value: recordedUid } = await database.documents.read(SESSION_UID_DOCUMENT);
    const user = selectSignedInUser(getState());
    if (user && user.uid !== recordedUid) {
      await database.documents.write(SESSION_UID_DOCUMENT, user.uid);
    } else if (!user && recordedUid !== undefined) {
      await dispatch(handleEndedSession(recordedUid));
    }
  };
}
