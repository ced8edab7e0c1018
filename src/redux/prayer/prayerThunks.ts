import { type RequestDraft, trimRequestDraft } from "src/domain/prayerRequests";
import { rowSlices } from "src/redux/rows/rowSlices";
import { patchRows, saveRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

/** Creates or edits a request. One that was deleted during the edit is created again. */
export function savePrayerRequest(id: string, draft: RequestDraft): AppThunk {
  return async (dispatch, getState, { clock, haptics }) => {
    const request = rowSlices.prayerRequests.selectById(getState(), id) ?? {
      id,
      status: "active",
      lastPrayedAt: null,
      createdAt: clock.now(),
    };
    await dispatch(saveRows("prayerRequests", [{ ...request, ...trimRequestDraft(draft) }]));
    haptics.playSuccess();
  };
}

/** Moves requests to the end of the queue. A failed write is logged and leaves them in front. */
export function markRequestsPrayed(requestIds: string[]): AppThunk {
  return (dispatch, _getState, { clock, logger }) =>
    dispatch(patchRows("prayerRequests", requestIds, { lastPrayedAt: clock.now() })).catch(
      (error: unknown) => logger.logError(error),
    );
}
