import type { AppThunk } from "src/redux/storeTypes";

/** Ends the session. Local rows stay on the device, including those that have not synced. */
export function signOut(): AppThunk {
  return async (_dispatch, _getState, { authClient }) => {
    await authClient.signOut();
  };
}
