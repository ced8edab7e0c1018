import type { Reminder } from "contracts/rows";
import {
  exceedsReminderLimit,
  getConflictingDays,
  type ReminderDraft,
} from "src/domain/reminders/reminderRules";
import {
  getReminderConflictMessage,
  getReminderLimitMessage,
} from "src/domain/reminders/reminderTexts";

export type ReminderErrors = Partial<Record<"time" | "days" | "enabled", string>>;

/** `reminders` are the saved reminders, which may include an earlier version of `draft`. */
export function validateReminderDraft(draft: ReminderDraft, reminders: Reminder[]): ReminderErrors {
  const conflictingDays = getConflictingDays(draft, reminders);
  return {
    time:
      conflictingDays === 0 ? undefined : getReminderConflictMessage(draft.type, conflictingDays),
    days: draft.days === 0 ? "Choose at least one day." : undefined,
    enabled: exceedsReminderLimit(draft, reminders)
      ? getReminderLimitMessage(draft.type)
      : undefined,
  };
}
