import { createAction, createSlice } from "@reduxjs/toolkit";

import type { RootState } from "src/redux/rootReducer";

const pushSlice = createSlice({
  name: "push",
  initialState: { hasRegistrationFailed: false },
  reducers: {
    registrationUpdated(state) {
      state.hasRegistrationFailed = false;
    },
    registrationFailed(state) {
      state.hasRegistrationFailed = true;
    },
  },
});

export const pushReducer = pushSlice.reducer;
export const { registrationFailed, registrationUpdated } = pushSlice.actions;

/** Updates the registration on the server, as after a new token or a failure. */
export const registrationRequested = createAction("push/registrationRequested");

export const selectHasRegistrationFailed = (state: RootState): boolean =>
  state.push.hasRegistrationFailed;
