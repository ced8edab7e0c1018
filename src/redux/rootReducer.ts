import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import { accountReducer } from "src/redux/account/accountSlice";
import { authReducer } from "src/redux/auth/authSlice";
import { dailyPrayerReducer } from "src/redux/dailyPrayer/dailyPrayerSlice";
import { deviceReducer } from "src/redux/device/deviceSlice";
import { entitlementReducer } from "src/redux/entitlement/entitlementSlice";
import { gateReducer } from "src/redux/gate/gateSlice";
import { guardReducer } from "src/redux/guard/guardSlice";
import { journalDraftsReducer } from "src/redux/journal/journalDraftsSlice";
import { journalLockReducer } from "src/redux/journalLock/journalLockSlice";
import { launchReducer, localDataCleared } from "src/redux/launch/launchSlice";
import { publishedSessionsReducer } from "src/redux/prayer/publishedSessionsSlice";
import { pushReducer } from "src/redux/push/pushSlice";
import { remindersReducer } from "src/redux/reminders/remindersSlice";
import { rowsReducer } from "src/redux/rows/rowSlices";
import { settingsReducer } from "src/redux/settings/settingsSlice";
import { syncReducer } from "src/redux/sync/syncSlice";
import { thoughtsReducer } from "src/redux/thoughts/thoughtsSlice";
import { unlockWindowsReducer } from "src/redux/unlockWindows/unlockWindowsSlice";

const combinedReducer = combineReducers({
  account: accountReducer,
  auth: authReducer,
  dailyPrayer: dailyPrayerReducer,
  device: deviceReducer,
  entitlement: entitlementReducer,
  gate: gateReducer,
  guard: guardReducer,
  journalDrafts: journalDraftsReducer,
  journalLock: journalLockReducer,
  launch: launchReducer,
  publishedSessions: publishedSessionsReducer,
  push: pushReducer,
  reminders: remindersReducer,
  rows: rowsReducer,
  settings: settingsReducer,
  sync: syncReducer,
  thoughts: thoughtsReducer,
  unlockWindows: unlockWindowsReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(
    localDataCleared.match(action)
      ? { auth: state?.auth, device: state?.device, launch: state?.launch }
      : state,
    action,
  );
}
