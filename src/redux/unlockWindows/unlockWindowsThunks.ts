import { unlockWindowsSchema, violatesQuietHours } from "src/domain/gate/unlockWindows";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import {
  selectUnlockWindows,
  windowsLoaded,
  windowsRevoked,
} from "src/redux/unlockWindows/unlockWindowsSlice";

// The native guard does not report its windows, so each one is recorded when it is granted.
export const UNLOCK_WINDOWS_DOCUMENT = { name: "unlockWindows", schema: unlockWindowsSchema };

export function loadUnlockWindows(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(UNLOCK_WINDOWS_DOCUMENT);
    dispatch(windowsLoaded(value ?? {}));
  };
}

/** Does not wait for quiet hours to begin, because JavaScript may not be running then. */
export function revokeViolatingWindows(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const schedules = rowSlices.gateSchedules.selectAll(getState());
    const appIds = Object.entries(selectUnlockWindows(getState()))
      .filter(([, unlockWindow]) =>
        violatesQuietHours(unlockWindow, schedules, clock.now(), selectTimeZone(getState())),
      )
      .map(([appId]) => appId);
    if (appIds.length > 0) {
      dispatch(windowsRevoked(appIds));
    }
  };
}
