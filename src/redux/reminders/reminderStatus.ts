import type { Reminder } from "contracts/rows";
import { selectIsFreeUser } from "src/redux/entitlement/entitlementSlice";
import { selectHasRegistrationFailed } from "src/redux/push/pushSlice";
import { selectActiveReminders } from "src/redux/reminders/remindersSlice";
import type { RootState } from "src/redux/rootReducer";
import { rowSlices } from "src/redux/rows/rowSlices";

export type ReminderStatus = "active" | "off" | "overLimit" | "premiumRequired" | "unavailable";

/** A lapse does not change the row, so a thought reminder resumes with a renewal. */
export function selectReminderStatus(state: RootState, reminder: Reminder): ReminderStatus {
  const isThought = reminder.type === "thought";
  if (isThought && selectIsFreeUser(state)) {
    return "premiumRequired";
  }
  if (!reminder.enabled) {
    return "off";
  }
  if (!selectActiveReminders(state).some(({ id }) => id === reminder.id)) {
    return "overLimit";
  }
  return isThought && selectHasRegistrationFailed(state) ? "unavailable" : "active";
}

export function selectHasReminderWithStatus(state: RootState, status: ReminderStatus): boolean {
  return rowSlices.reminders
    .selectAll(state)
    .some((reminder) => selectReminderStatus(state, reminder) === status);
}
