import { isAnyOf } from "@reduxjs/toolkit";

import { violatesQuietHours } from "src/domain/unlockWindows";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import { firstFrameRendered, selectIsLaunched } from "src/redux/launch/launchSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import {
  selectUnlockWindows,
  UNLOCK_WINDOWS_DOCUMENT,
  windowGranted,
  windowsRevoked,
} from "src/redux/unlockWindows/unlockWindowsSlice";
import type { Unsubscribe } from "src/services/Unsubscribe";

const haveWindowsChanged = isAnyOf(windowGranted, windowsRevoked);
const requiresWindowCheck = isAnyOf(
  firstFrameRendered,
  rowSlices.gateSchedules.rowsChanged,
  // A sync can store a schedule while the native guard opens the window.
  windowGranted,
);

/** Does not wait for quiet hours to begin, because JavaScript may not be running then. */
function revokeViolatingWindows(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const schedules = rowSlices.gateSchedules.selectAll(getState());
    const appIds = Object.entries(selectUnlockWindows(getState()))
      .filter(([, window]) =>
        violatesQuietHours(window, schedules, clock.now(), selectTimeZone(getState())),
      )
      .map(([appId]) => appId);
    if (appIds.length > 0) {
      dispatch(windowsRevoked(appIds));
    }
  };
}

export function startUnlockWindowsListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { database }) => [
    dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          selectIsLaunched(state) &&
          (requiresWindowCheck(action) || selectTimeZone(state) !== selectTimeZone(previousState)),
        effect: () => dispatch(revokeViolatingWindows()),
      }),
    ),
    dispatch(
      addAppListener({
        // After a failed launch the state may lack the stored windows.
        predicate: (action, state) => selectIsLaunched(state) && haveWindowsChanged(action),
        effect: () =>
          database.documents.write(UNLOCK_WINDOWS_DOCUMENT, selectUnlockWindows(getState())),
      }),
    ),
  ];
}
