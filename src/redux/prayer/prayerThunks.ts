import { type RequestDraft, trimRequestDraft } from "src/domain/prayer/prayerRequestValidation";
import { getEditFields } from "src/domain/rowEdits";
import { rowSlices } from "src/redux/rows/rowSlices";
import { saveRows } from "src/redux/rows/writeRows";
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

/**
 * Moves requests to the end of the queue. A failed write is logged and leaves them in front.
 * `updatedAt` advances by the minimum, so an edit or deletion on another device wins a sync conflict.
 */
export function markRequestsPrayed(requestIds: string[]): AppThunk {
  return async (_dispatch, _getState, { clock, database, logger }) => {
    const locators = requestIds.map((id) => ({ id }));
    try {
      await database.tables.prayerRequests.update(locators, (request) =>
        request?.deleted === false
          ? { ...request, ...getEditFields(request, request.updatedAt), lastPrayedAt: clock.now() }
          : request,
      );
    } catch (error) {
      logger.logError(error);
    }
  };
}
