import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { lifecycleChanged, selectIsAppActive } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";

interface JournalLockState {
  /** True until the setting has been read, so that nothing private shows in between. */
  isEnabled: boolean;
  /** Whether the owner has authenticated since the app last entered the background. */
  isOwnerAuthenticated: boolean;
}

const initialState: JournalLockState = { isEnabled: true, isOwnerAuthenticated: false };

const journalLockSlice = createSlice({
  name: "journalLock",
  initialState,
  reducers: {
    journalLockStored(state, action: PayloadAction<{ isEnabled: boolean }>) {
      state.isEnabled = action.payload.isEnabled;
    },
    ownerAuthenticated(state) {
      state.isOwnerAuthenticated = true;
    },
    authenticationExpired(state) {
      state.isOwnerAuthenticated = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(lifecycleChanged, (state, action) => {
      // Not on `inactive`: the Face ID prompt itself causes that state.
      if (action.payload === "background") {
        state.isOwnerAuthenticated = false;
      }
    });
  },
});

export const journalLockReducer = journalLockSlice.reducer;
export const { authenticationExpired, journalLockStored, ownerAuthenticated } =
  journalLockSlice.actions;

export const selectIsJournalLockEnabled = (state: RootState): boolean =>
  state.journalLock.isEnabled;

export const selectIsJournalLocked = ({ journalLock }: RootState): boolean =>
  journalLock.isEnabled && !journalLock.isOwnerAuthenticated;

/** Also true while the app switcher shows a journal that has a lock. */
export const selectIsJournalHidden = (state: RootState): boolean =>
  selectIsJournalLocked(state) || (selectIsJournalLockEnabled(state) && !selectIsAppActive(state));
