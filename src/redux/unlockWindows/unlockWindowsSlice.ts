import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import {
  type UnlockWindow,
  type UnlockWindows,
  unlockWindowsSchema,
} from "src/domain/unlockWindows";
import type { RootState } from "src/redux/rootReducer";
import type { AppThunk } from "src/redux/storeTypes";

// The native guard does not report its windows, so each one is recorded when it is granted.
export const UNLOCK_WINDOWS_DOCUMENT = { name: "unlockWindows", schema: unlockWindowsSchema };

type GrantedWindow = Omit<UnlockWindow, "revision"> & { appId: string };

const initialState: UnlockWindows = {};

const unlockWindowsSlice = createSlice({
  name: "unlockWindows",
  initialState,
  reducers: {
    windowsLoaded: (_state, action: PayloadAction<UnlockWindows>) => action.payload,
    windowGranted(state, { payload: { appId, ...window } }: PayloadAction<GrantedWindow>) {
      state[appId] = { ...window, revision: state[appId]?.revision ?? 0 };
    },
    windowsRevoked(state, { payload: appIds }: PayloadAction<string[]>) {
      for (const appId of appIds) {
        const window = state[appId];
        if (window) {
          window.unlockSeconds = 0;
          window.revision += 1;
        }
      }
    },
  },
});

export const unlockWindowsReducer = unlockWindowsSlice.reducer;
export const { windowGranted, windowsRevoked } = unlockWindowsSlice.actions;
const { windowsLoaded } = unlockWindowsSlice.actions;

export function loadUnlockWindows(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(UNLOCK_WINDOWS_DOCUMENT);
    dispatch(windowsLoaded(value ?? {}));
  };
}

export const selectUnlockWindows = (state: RootState): UnlockWindows => state.unlockWindows;
