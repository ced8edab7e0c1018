import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RootState } from "src/redux/rootReducer";
import type { AuthUser } from "src/services/auth/AuthClient";

interface AuthState {
  /** False until Firebase has restored the persisted session. */
  isRestored: boolean;
  user: AuthUser | null;
}

const initialState: AuthState = { isRestored: false, user: null };

const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    authUserChanged: (_state, action: PayloadAction<AuthUser | null>) => ({
      isRestored: true,
      user: action.payload,
    }),
  },
});

export const authReducer = authSlice.reducer;
export const { authUserChanged } = authSlice.actions;

export const selectIsAuthRestored = (state: RootState): boolean => state.auth.isRestored;

/** Includes the anonymous user that holds a signed-out purchase. */
export const selectAuthUser = (state: RootState): AuthUser | null => state.auth.user;

export const selectSignedInUser = ({ auth: { user } }: RootState): AuthUser | null =>
  user?.isAnonymous ? null : user;
