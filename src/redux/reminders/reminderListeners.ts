import { isForegroundAction, selectTimeZone } from "src/redux/device/deviceSlice";
import { firstFrameRendered, localDataCleared } from "src/redux/launch/launchSlice";
import { selectAreRemindersLoaded } from "src/redux/reminders/remindersSlice";
import { scheduleReminders } from "src/redux/reminders/reminderThunks";
import type { RootState } from "src/redux/rootReducer";
import { addAppListener, type AppThunk } from "src/redux/storeTypes";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** True when the table finishes loading, and after an edit, a pull, an import or a zone change. */
export function hasReminderScheduleChanged(state: RootState, previousState: RootState): boolean {
  return (
    state.rows.reminders !== previousState.rows.reminders ||
    selectTimeZone(state) !== selectTimeZone(previousState)
  );
}

export function startReminderListeners(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { reminderScheduler }) => [
    dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          selectAreRemindersLoaded(state) &&
          (firstFrameRendered.match(action) ||
            isForegroundAction(action) ||
            hasReminderScheduleChanged(state, previousState)),
        effect: () => dispatch(scheduleReminders()),
      }),
    ),
    dispatch(
      addAppListener({
        actionCreator: localDataCleared,
        effect: () => reminderScheduler.applyPlan([]),
      }),
    ),
  ];
}
