import { createSelector } from "@reduxjs/toolkit";

import { getGateWait, isFirstGateOfDay } from "src/domain/gate/gatePolicy";
import { listQuietPeriods } from "src/domain/gate/quietHours";
import { selectHasPrayedToday } from "src/redux/dailyPrayer/dailyPrayerSlice";
import { selectNow, selectTimeZone } from "src/redux/device/deviceSlice";
import { type OpenGate, selectTodayGateStats } from "src/redux/gate/gateSlice";
import { selectIsJournalHidden } from "src/redux/journalLock/journalLockSlice";
import { selectIsLaunched } from "src/redux/launch/launchSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";
import { selectSettings } from "src/redux/settings/settingsSlice";

export const selectQuietPeriods = createSelector(
  [rowSlices.gateSchedules.selectAll, selectNow, selectTimeZone],
  listQuietPeriods,
);

/** Follows the clock, so quiet hours also apply to a Gate that was opened before they began. */
export const selectGateWait = createSelector(
  [
    (_state: RootState, gate: OpenGate) => gate,
    rowSlices.gateEvents.selectAll,
    selectQuietPeriods,
    selectSettings,
    selectNow,
  ],
  (gate, events, quietPeriods, { waitIncrementSeconds }, now) =>
    getGateWait({
      baseWaitSeconds: gate.timing.waitSeconds,
      waitIncrementSeconds,
      appEvents: events.filter(({ guardedAppId }) => guardedAppId === gate.app?.id),
      quietPeriods,
      now,
    }),
);

export function selectIsDailyPrayerDue(state: RootState): boolean {
  return (
    selectIsLaunched(state) &&
    selectSettings(state).isDailyPrayerRequired &&
    !selectHasPrayedToday(state) &&
    isFirstGateOfDay(selectTodayGateStats(state))
  );
}

/** Returns the name of the Gate's prayer request, unless the journal lock hides it. */
export function selectGateRequestName(state: RootState, gate: OpenGate): string | undefined {
  return gate.prayerRequestId === null || selectIsJournalHidden(state)
    ? undefined
    : rowSlices.prayerRequests.selectById(state, gate.prayerRequestId)?.name;
}
