import { selectUnacknowledgedInvalidKeys } from "src/redux/launch/launchSlice";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { updateSettings } from "src/redux/settings/settingsThunks";
import type { AppThunk } from "src/redux/storeTypes";

/** Invalid values stay in storage; this stops Home from reporting them at every launch. */
export function acknowledgeInvalidKeys(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateSettings({
        acknowledgedInvalidKeys: [
          ...selectSettings(getState()).acknowledgedInvalidKeys,
          ...selectUnacknowledgedInvalidKeys(getState()),
        ],
      }),
    );
}
