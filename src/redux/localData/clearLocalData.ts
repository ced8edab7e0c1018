import { buildGateConfiguration } from "src/domain/guard/gateConfiguration";
import { configureGuard } from "src/redux/guard/guardThunks";
import { launchApp } from "src/redux/launch/launchApp";
import { localDataCleared } from "src/redux/launch/launchSlice";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import type { AppThunk } from "src/redux/storeTypes";
import { syncResumed } from "src/redux/sync/syncSlice";
import { prepareSyncForClear } from "src/redux/sync/syncThunks";
import { selectDailyVerse } from "src/redux/verses/verseSelectors";

/** Removes the shields, the pending request and the queued events from the native guard. */
function resetGuard(): AppThunk {
  return async (_dispatch, getState, { gateGuard }) => {
    await gateGuard.applyConfiguration(buildGateConfiguration([], selectTranslation(getState())));
    const request = await gateGuard.getPendingRequest();
    if (request) {
      await gateGuard.resolveRequest(request.requestId, {
        outcome: "dismissed",
        unlockSeconds: 0,
        destination: "doorpost",
        verseId: selectDailyVerse(getState()).id,
        waitedSeconds: 0,
      });
    }
    const queuedEvents = await gateGuard.readQueuedEvents();
    await gateGuard.acknowledgeEvents(queuedEvents.map(({ requestId }) => requestId));
  };
}

/**
 * Removes every row, document and shield, and launches the app again. It does not sign out. If it
 * rejects, the shields are restored and it can be repeated.
 */
export function clearLocalData(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      // The guard comes first: a shield without its row could not be removed from the app.
      await dispatch(resetGuard());
      await dispatch(prepareSyncForClear());
      await database.clear();
    } catch (error) {
      dispatch(syncResumed());
      await dispatch(configureGuard());
      throw error;
    }
    dispatch(localDataCleared());
    await dispatch(launchApp());
  };
}
