import { unregisterBeforeSignOut } from "src/redux/push/pushRegistration";
import type { AppThunk } from "src/redux/storeTypes";

/** Ends the session. Local rows stay on the device, including those that have not synced. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { authClient }) => {
    await dispatch(unregisterBeforeSignOut());
    await authClient.signOut();
  };
}
