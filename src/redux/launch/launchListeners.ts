import { isForegroundAction } from "src/redux/device/deviceSlice";
import { nativeGateChanged } from "src/redux/gate/gateSlice";
import { launchApp } from "src/redux/launch/launchApp";
import { selectIsLaunched, selectLaunchStatus } from "src/redux/launch/launchSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** Repeats a failed launch: the process can outlive the cause, such as a locked keychain. */
export function startLaunchListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          selectLaunchStatus(state) !== "loading" &&
          !selectIsLaunched(state) &&
          (isForegroundAction(action) || nativeGateChanged.match(action)),
        effect: () => dispatch(launchApp()),
      }),
    ),
  ];
}
