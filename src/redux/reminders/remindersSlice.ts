import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { compareStrings } from "contracts/compareStrings";
import { getActiveReminders } from "src/domain/reminders/reminderRules";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";

/** The result of the latest attempt to schedule the local reminders. */
interface RemindersState {
  isPermissionMissing: boolean;
  hasSchedulingFailed: boolean;
  /** See `ReminderPlan.endsAt`. */
  planEndsAt: number | null;
}

const initialState: RemindersState = {
  isPermissionMissing: false,
  hasSchedulingFailed: false,
  planEndsAt: null,
};

const remindersSlice = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    notificationPermissionRead(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isPermissionMissing = !action.payload.isGranted;
    },
    planApplied(state, action: PayloadAction<{ endsAt: number | null }>) {
      state.hasSchedulingFailed = false;
      state.planEndsAt = action.payload.endsAt;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
  },
});

export const remindersReducer = remindersSlice.reducer;
export const { notificationPermissionRead, planApplied, schedulingFailed } = remindersSlice.actions;

export const selectSchedulingResult = (state: RootState): RemindersState => state.reminders;

export const selectAreRemindersLoaded = (state: RootState): boolean =>
  rowSlices.reminders.selectLoadStatus(state) === "loaded";

export const selectRemindersByTime = createSelector([rowSlices.reminders.selectAll], (reminders) =>
  [...reminders].sort(
    (first, second) =>
      compareStrings(first.time, second.time) || first.createdAt - second.createdAt,
  ),
);

export const selectActiveReminders = createSelector(
  [rowSlices.reminders.selectAll],
  getActiveReminders,
);
