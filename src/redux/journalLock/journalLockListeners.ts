import { isForegroundAction, selectIsAppActive } from "src/redux/device/deviceSlice";
import {
  journalLockStored,
  selectIsJournalLockEnabled,
} from "src/redux/journalLock/journalLockSlice";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

export function startJournalLockListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, getState, { ownerPrivacy }) => [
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
  ];
}
