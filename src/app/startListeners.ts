import { startAccountListeners } from "src/redux/account/accountListeners";
import { startSessionListeners } from "src/redux/account/sessionListeners";
import { startAuthListeners } from "src/redux/auth/authListeners";
import { startDailyPrayerListeners } from "src/redux/dailyPrayer/dailyPrayerListeners";
import { startDeviceListeners } from "src/redux/device/deviceListeners";
import { startEntitlementListeners } from "src/redux/entitlement/entitlementListeners";
import { startGateListeners } from "src/redux/gate/gateListeners";
import { startGuardListeners } from "src/redux/guard/guardListeners";
import { startJournalListeners } from "src/redux/journal/journalListeners";
import { startJournalLockListeners } from "src/redux/journalLock/journalLockListeners";
import { startLaunchListeners } from "src/redux/launch/launchListeners";
import { startLocalDataListeners } from "src/redux/localData/localDataListeners";
import { startPrayerListeners } from "src/redux/prayer/prayerListeners";
import { startPushListeners } from "src/redux/push/pushListeners";
import { startReminderListeners } from "src/redux/reminders/reminderListeners";
import { startRowListeners } from "src/redux/rows/rowListeners";
import { startSettingsListeners } from "src/redux/settings/settingsListeners";
import type { AppDispatch } from "src/redux/storeTypes";
import { startSyncListeners } from "src/redux/sync/syncListeners";
import { startThoughtListeners } from "src/redux/thoughts/thoughtListeners";
import { startUnlockWindowsListeners } from "src/redux/unlockWindows/unlockWindowsListeners";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** Starts all work that follows an event rather than a tap. */
export function startListeners(dispatch: AppDispatch): Unsubscribe {
  const subscriptions = [
    ...dispatch(startAccountListeners()),
    ...dispatch(startAuthListeners()),
    ...dispatch(startDailyPrayerListeners()),
    ...dispatch(startDeviceListeners()),
    ...dispatch(startEntitlementListeners()),
    ...dispatch(startGateListeners()),
    ...dispatch(startGuardListeners()),
    ...dispatch(startJournalListeners()),
    ...dispatch(startJournalLockListeners()),
    ...dispatch(startLaunchListeners()),
    ...dispatch(startPushListeners()),
    ...dispatch(startReminderListeners()),
    ...dispatch(startPrayerListeners()),
    ...dispatch(startLocalDataListeners()),
    ...dispatch(startRowListeners()),
    ...dispatch(startSessionListeners()),
    ...dispatch(startSettingsListeners()),
    ...dispatch(startThoughtListeners()),
    ...dispatch(startSyncListeners()),
    ...dispatch(startUnlockWindowsListeners()),
  ];
  return () => {
    for (const unsubscribe of subscriptions) {
      unsubscribe();
    }
  };
}
