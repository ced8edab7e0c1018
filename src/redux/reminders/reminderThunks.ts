import { planReminders } from "src/domain/reminders/reminderPlan";
import type { ReminderDraft } from "src/domain/reminders/reminderRules";
import {
  notificationPermissionRead,
  planApplied,
  schedulingFailed,
  selectAreRemindersLoaded,
} from "src/redux/reminders/remindersSlice";
import { loadTable } from "src/redux/rows/loadRows";
import { rowSlices } from "src/redux/rows/rowSlices";
import { saveRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

/** Does nothing until the table has loaded: a partial list would cancel the other reminders. */
export function scheduleReminders(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { clock, logger, notificationPermission, reminderScheduler } = dependencies;
    try {
      dispatch(notificationPermissionRead({ isGranted: await notificationPermission.isGranted() }));
      if (!selectAreRemindersLoaded(getState())) {
        return;
      }
      const { notifications, endsAt } = planReminders(rowSlices.reminders.selectAll(getState()), {
        now: clock.now(),
        timeZone: clock.getTimeZone(),
        triggerKind: reminderScheduler.getTriggerKind(),
      });
      await reminderScheduler.applyPlan(notifications);
      dispatch(planApplied({ endsAt }));
    } catch (error) {
      logger.logError(error);
      dispatch(schedulingFailed());
    }
  };
}

/** Follows a delivery, which can start the process without a screen. */
export function extendReminderPlan(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectAreRemindersLoaded(getState())) {
      await dispatch(loadTable("reminders"));
    }
    await dispatch(scheduleReminders());
  };
}

/** Shows the system prompt if it is still available. Resolves with whether access is granted. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notificationPermission }) => {
    const isGranted = await notificationPermission.request();
    await dispatch(scheduleReminders());
    return isGranted;
  };
}

/** Resolves once the row is stored, without waiting for the permission prompt that follows. */
export function saveReminder({ id, type, time, days, enabled }: ReminderDraft): AppThunk {
  return async (dispatch, getState, { clock, logger }) => {
    const createdAt = rowSlices.reminders.selectById(getState(), id)?.createdAt ?? clock.now();
    await dispatch(saveRows("reminders", [{ id, type, time, days, enabled, createdAt }]));
    if (enabled) {
      dispatch(requestNotificationPermission()).catch((error: unknown) => logger.logError(error));
    }
  };
}
