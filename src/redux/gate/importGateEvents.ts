import { getAppRowId } from "src/domain/gate/unlockWindows";
import { getEditFields } from "src/domain/rowEdits";
import { gateEventImportFinished } from "src/redux/gate/gateSlice";
import type { AppThunk } from "src/redux/storeTypes";

/** Moves outcomes from the native queue into storage. Repeating it stores no event twice. */
export function importGateEvents(): AppThunk {
  return async (dispatch, _getState, { clock, database, gateGuard, logger }) => {
    try {
      const queuedEvents = await gateGuard.readQueuedEvents();
      if (queuedEvents.length > 0) {
        const inputs = queuedEvents.map((event) => ({
          id: event.requestId,
          guardedAppId: getAppRowId(event.guardedAppId),
          verseId: event.verseId,
          shownAt: event.requestedAt,
          outcome: event.outcome,
          waitedSeconds: event.waitedSeconds,
        }));
        await database.gateEvents.update(
          inputs,
          (storedEvent, input) =>
            storedEvent ?? { ...input, ...getEditFields(undefined, clock.now()), deleted: false },
        );
        await gateGuard.acknowledgeEvents(inputs.map(({ id }) => id));
      }
      dispatch(gateEventImportFinished({ hasError: false }));
    } catch (error) {
      logger.logError(error);
      dispatch(gateEventImportFinished({ hasError: true }));
    }
  };
}
