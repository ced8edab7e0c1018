import type { UnknownAction } from "@reduxjs/toolkit";

import { authUserChanged, selectIsAuthRestored } from "src/redux/auth/authSlice";
import { isForegroundAction, isOnlineAction } from "src/redux/device/deviceSlice";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { type RegistrationCache, updateRegistration } from "src/redux/push/pushRegistration";
import {
  registrationFailed,
  registrationRequested,
  registrationUpdated,
} from "src/redux/push/pushSlice";
import { hasReminderScheduleChanged } from "src/redux/reminders/reminderListeners";
import { selectAreRemindersLoaded } from "src/redux/reminders/remindersSlice";
import type { RootState } from "src/redux/rootReducer";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import { accountChoiceMade } from "src/redux/sync/syncSlice";
import { createTaskQueue } from "src/services/concurrency/taskQueue";
import type { Unsubscribe } from "src/services/Unsubscribe";

function isRegistrationTrigger(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectIsAuthRestored(state) &&
    selectAreRemindersLoaded(state) &&
    (registrationRequested.match(action) ||
      authUserChanged.match(action) ||
      accountChoiceMade.match(action) ||
      isForegroundAction(action) ||
      isOnlineAction(action) ||
      hasReminderScheduleChanged(state, previousState) ||
      selectHasPremium(state) !== selectHasPremium(previousState))
  );
}

export function startPushListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { logger, pushChannel }) => {
    const enqueueTask = createTaskQueue();
    const cache: RegistrationCache = {};
    let previousToken: string | undefined;

    return [
      pushChannel.onToken((token) => {
        // Every `register` call reports the token, so reacting to an unchanged one would loop.
        if (token !== previousToken) {
          previousToken = token;
          dispatch(registrationRequested());
        }
      }),
      dispatch(
        addAppListener({
          predicate: isRegistrationTrigger,
          async effect() {
            try {
              await enqueueTask(() => dispatch(updateRegistration(cache)));
              dispatch(registrationUpdated());
            } catch (error) {
              logger.logError(error);
              dispatch(registrationFailed());
            }
          },
        }),
      ),
    ];
  };
}
