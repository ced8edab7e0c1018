import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { UnlockWindow, UnlockWindows } from "src/domain/gate/unlockWindows";
import type { RootState } from "src/redux/rootReducer";

type GrantedWindow = Omit<UnlockWindow, "revision"> & { appId: string };

const initialState: UnlockWindows = {};

const unlockWindowsSlice = createSlice({
  name: "unlockWindows",
  initialState,
  reducers: {
    windowsLoaded: (_state, action: PayloadAction<UnlockWindows>) => action.payload,
    windowGranted(state, { payload: { appId, ...unlockWindow } }: PayloadAction<GrantedWindow>) {
      state[appId] = { ...unlockWindow, revision: state[appId]?.revision ?? 0 };
    },
    windowsRevoked(state, { payload: appIds }: PayloadAction<string[]>) {
      for (const appId of appIds) {
        const unlockWindow = state[appId];
        if (unlockWindow) {
          unlockWindow.unlockSeconds = 0;
          unlockWindow.revision += 1;
        }
      }
    },
  },
});

export const unlockWindowsReducer = unlockWindowsSlice.reducer;
export const { windowGranted, windowsLoaded, windowsRevoked } = unlockWindowsSlice.actions;

export const selectUnlockWindows = (state: RootState): UnlockWindows => state.unlockWindows;
