import { patchRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

/** Moves requests to the end of the queue. A failed write is logged and leaves them in front. */
export function markRequestsPrayed(requestIds: string[]): AppThunk {
  return (dispatch, _getState, { clock, logger }) =>
    dispatch(patchRows("prayerRequests", requestIds, { lastPrayedAt: clock.now() })).catch(
      (error: unknown) => logger.logError(error),
    );
}
