import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Translation } from "contracts/content";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "src/domain/settings";
import type { RootState } from "src/redux/rootReducer";
import type { AppThunk } from "src/redux/storeTypes";

export const SETTINGS_DOCUMENT = { name: "settings", schema: settingsSchema };

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsStored: (_state, action: PayloadAction<Settings>) => action.payload,
  },
});

export const settingsReducer = settingsSlice.reducer;
const { settingsStored } = settingsSlice.actions;

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(SETTINGS_DOCUMENT);
    dispatch(settingsStored(value ?? DEFAULT_SETTINGS));
  };
}

/** The state changes only after the write has resolved. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const settings = await database.documents.update(SETTINGS_DOCUMENT, (storedSettings) => ({
      ...(storedSettings ?? DEFAULT_SETTINGS),
      ...changes,
    }));
    dispatch(settingsStored(settings));
  };
}

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectTranslation = (state: RootState): Translation => state.settings.translation;
