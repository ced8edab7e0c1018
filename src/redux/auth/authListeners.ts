import { authUserChanged } from "src/redux/auth/authSlice";
import type { AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startAuthListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { authClient }) => [
    authClient.addUserListener((user) => dispatch(authUserChanged(user))),
  ];
}
