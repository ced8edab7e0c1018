import { isAnyOf } from "@reduxjs/toolkit";

import { selectTimeZone } from "src/redux/device/deviceSlice";
import { firstFrameRendered, selectIsLaunched } from "src/redux/launch/launchSlice";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import {
  selectUnlockWindows,
  windowGranted,
  windowsRevoked,
} from "src/redux/unlockWindows/unlockWindowsSlice";
import {
  revokeViolatingWindows,
  UNLOCK_WINDOWS_DOCUMENT,
} from "src/redux/unlockWindows/unlockWindowsThunks";
import type { Unsubscribe } from "src/services/Unsubscribe";

const haveWindowsChanged = isAnyOf(windowGranted, windowsRevoked);
const requiresWindowCheck = isAnyOf(
  firstFrameRendered,
  rowSlices.gateSchedules.rowsChanged,
  // A sync can store a schedule while the native guard opens the window.
  windowGranted,
);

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
