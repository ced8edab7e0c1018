import type { UnknownAction } from "@reduxjs/toolkit";

import { loadLastPrayedDate } from "src/redux/dailyPrayer/dailyPrayerThunks";
import { readClock } from "src/redux/device/readClock";
import { refreshPendingRequest } from "src/redux/gate/openGate";
import { loadJournalLock } from "src/redux/journalLock/journalLockThunks";
import { installationIdRead, launchFailed, launchSucceeded } from "src/redux/launch/launchSlice";
import { loadRecentGateEvents, loadTable } from "src/redux/rows/loadRows";
import { loadSettings } from "src/redux/settings/settingsThunks";
import type { AppThunk } from "src/redux/storeTypes";
import { loadUnlockWindows } from "src/redux/unlockWindows/unlockWindowsThunks";
import { NewerFormatError } from "src/services/database/Database";
import { LAUNCH_TABLES } from "src/services/database/rowStore";

/** Reads only what Home and the Gate need; the number of reads does not grow with the data. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { database, identifiers, logger }) => {
    dispatch(readClock());
    let resultAction: UnknownAction = launchSucceeded();
    try {
      await database.open();
      const [installationId] = await Promise.all([
        identifiers.getInstallationId(),
        dispatch(loadSettings()),
        dispatch(loadJournalLock()),
        dispatch(loadLastPrayedDate()),
        dispatch(loadUnlockWindows()),
        dispatch(loadRecentGateEvents()),
        ...LAUNCH_TABLES.map((table) => dispatch(loadTable(table))),
      ]);
      dispatch(installationIdRead(installationId));
    } catch (error) {
      logger.logError(error);
      resultAction = launchFailed(error instanceof NewerFormatError ? "newerFormat" : "failed");
    }
    // Read before the first frame, so that Home never appears ahead of a pending Gate. Also read
    // after a failure: the shields stay on, and only the Gate can open a guarded app.
    await dispatch(refreshPendingRequest()).catch((error: unknown) => logger.logError(error));
    dispatch(resultAction);
  };
}
