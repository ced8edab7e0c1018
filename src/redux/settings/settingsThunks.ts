import * as v from "valibot";

import {
  DEFAULT_SETTINGS,
  recoverSettings,
  type Settings,
  settingsSchema,
} from "src/domain/settings";
import { selectSettings, settingsStored } from "src/redux/settings/settingsSlice";
import type { AppThunk } from "src/redux/storeTypes";

export const SETTINGS_DOCUMENT = { name: "settings", schema: settingsSchema };

const UNVALIDATED_SETTINGS_DOCUMENT = {
  ...SETTINGS_DOCUMENT,
  schema: v.record(v.string(), v.unknown()),
};

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { status, value } = await database.documents.read(SETTINGS_DOCUMENT);
    if (status === "invalid") {
      const { value: storedFields } = await database.documents.read(UNVALIDATED_SETTINGS_DOCUMENT);
      dispatch(settingsStored(recoverSettings(storedFields ?? {})));
    } else {
      dispatch(settingsStored(value ?? DEFAULT_SETTINGS));
    }
  };
}

/** The state changes only after the write has resolved. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { database }) => {
    const settings = await database.documents.update(SETTINGS_DOCUMENT, (storedSettings) => ({
      ...(storedSettings ?? selectSettings(getState())),
      ...changes,
    }));
    dispatch(settingsStored(settings));
  };
}
