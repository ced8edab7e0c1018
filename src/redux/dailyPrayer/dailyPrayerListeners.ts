import { isAnyOf } from "@reduxjs/toolkit";

import { DAY_MS, getLocalDate } from "contracts/timeZones";
import { countsAsDailyPrayer } from "src/domain/gate/gatePolicy";
import { selectHasPrayedToday } from "src/redux/dailyPrayer/dailyPrayerSlice";
import { markPrayedToday } from "src/redux/dailyPrayer/dailyPrayerThunks";
import { selectNow, selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

const haveLogsChanged = isAnyOf(
  rowSlices.prayerLogs.rowsChanged,
  rowSlices.prayerLogs.loadFinished,
);

function hasDailyPrayerLog(state: RootState): boolean {
  const earliestStartedAt = selectNow(state) - 2 * DAY_MS;
  return rowSlices.prayerLogs
    .selectAll(state)
    .filter((log) => log.startedAt > earliestStartedAt && countsAsDailyPrayer(log))
    .some((log) => getLocalDate(log.startedAt, selectTimeZone(state)) === selectToday(state));
}

export function startDailyPrayerListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch) => [
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          haveLogsChanged(action) && !selectHasPrayedToday(state) && hasDailyPrayerLog(state),
        effect: () => dispatch(markPrayedToday()),
      }),
    ),
  ];
}
