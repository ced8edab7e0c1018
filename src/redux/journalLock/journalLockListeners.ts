import {
  isForegroundAction,
  selectIsAppActive,
  selectIsAppInBackground,
} from "src/redux/device/deviceSlice";
import {
  authenticationExpired,
  journalLockStored,
  ownerAuthenticated,
  selectIsJournalLockEnabled,
} from "src/redux/journalLock/journalLockSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** Android's passcode screen reports its result shortly before Doorpost returns to the foreground. */
const MAX_FOREGROUND_DELAY_MS = 3000;

export function startJournalLockListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { clock, ownerPrivacy }) => [
    dispatch(
      addAppListener({
        // Android applies the setting to the current activity, which exists only in the foreground.
        predicate: (action, state) =>
          selectIsAppActive(state) &&
          (journalLockStored.match(action) || isForegroundAction(action)),
        effect: () =>
          selectIsJournalLockEnabled(getState())
            ? ownerPrivacy.hideInAppSwitcher()
            : ownerPrivacy.showInAppSwitcher(),
      }),
    ),
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          ownerAuthenticated.match(action) && selectIsAppInBackground(state),
        async effect(_action, { condition }) {
          // The clock is compared because timers do not run in the background.
          const authenticatedAt = clock.now();
          await condition(isForegroundAction);
          if (clock.now() - authenticatedAt > MAX_FOREGROUND_DELAY_MS) {
            dispatch(authenticationExpired());
          }
        },
      }),
    ),
  ];
}
