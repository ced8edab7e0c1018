import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Translation } from "contracts/content";
import { DEFAULT_SETTINGS, type Settings } from "src/domain/settings";
import type { RootState } from "src/redux/rootReducer";

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsStored: (_state, action: PayloadAction<Settings>) => action.payload,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsStored } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectTranslation = (state: RootState): Translation => state.settings.translation;
