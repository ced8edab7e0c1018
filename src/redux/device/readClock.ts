import { clockRead } from "src/redux/device/deviceSlice";
import type { AppThunk } from "src/redux/storeTypes";

export function readClock(): AppThunk<void> {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      clockRead({
        now: clock.now(),
        timeZone: clock.getTimeZone(),
        hourFormat: clock.uses24HourClock() ? "24-hour" : "12-hour",
      }),
    );
  };
}
