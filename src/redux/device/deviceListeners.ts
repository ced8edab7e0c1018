import { lifecycleChanged, networkChanged } from "src/redux/device/deviceSlice";
import { readClock } from "src/redux/device/readClock";
import type { AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startDeviceListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { appLifecycle, clock, networkStatus }) => {
    dispatch(lifecycleChanged(appLifecycle.getState()));
    return [
      clock.addTickListener(() => dispatch(readClock())),
      networkStatus.addListener((isOnline) => dispatch(networkChanged({ isOnline }))),
      appLifecycle.addStateListener((lifecycleState) => {
        // Timers do not run in the background, so the stored time may be hours old.
        dispatch(readClock());
        dispatch(lifecycleChanged(lifecycleState));
      }),
    ];
  };
}
