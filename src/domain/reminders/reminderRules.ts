import { compareStrings } from "contracts/compareStrings";
import { MAX_THOUGHT_REMINDER_COUNT } from "contracts/push";
import type { Reminder, ReminderType } from "contracts/rows";

/** The device schedules these types; the server sends the type `thought`. */
export const LOCAL_REMINDER_TYPES = ["verse", "prayer"] as const satisfies ReminderType[];
export type LocalReminderType = (typeof LOCAL_REMINDER_TYPES)[number];

export const MAX_LOCAL_REMINDER_COUNT = 20;

const DEFAULT_TIMES = ["08:00", "21:00", "12:00", "18:00", "07:00", "15:00"] as const;

export type ReminderDraft = Pick<Reminder, "id" | "type" | "time" | "days" | "enabled">;

export function getReminderLimit(type: ReminderType): number {
  return type === "thought" ? MAX_THOUGHT_REMINDER_COUNT : MAX_LOCAL_REMINDER_COUNT;
}

function sharesLimit(first: ReminderDraft, second: ReminderDraft): boolean {
  return (first.type === "thought") === (second.type === "thought");
}

/** Whether `draft` is enabled although the other reminders already reach its limit. */
export function exceedsReminderLimit(draft: ReminderDraft, reminders: Reminder[]): boolean {
  const otherCount = reminders.filter(
    (reminder) => reminder.enabled && reminder.id !== draft.id && sharesLimit(reminder, draft),
  ).length;
  return draft.enabled && otherCount >= getReminderLimit(draft.type);
}

/** Returns the mask of the weekdays on which another reminder has the type and time of `draft`. */
export function getConflictingDays(draft: ReminderDraft, reminders: Reminder[]): number {
  return reminders
    .filter(({ id, type, time }) => id !== draft.id && type === draft.type && time === draft.time)
    .reduce((weekdayMask, { days }) => weekdayMask | (days & draft.days), 0);
}

/** Returns the first of `DEFAULT_TIMES` that no reminder has, so that a new form has no conflict. */
export function getDefaultTime(reminders: Reminder[]): string {
  return (
    DEFAULT_TIMES.find((time) => reminders.every((reminder) => reminder.time !== time)) ??
    DEFAULT_TIMES[0]
  );
}

/** A sync or an import can exceed a limit. Every device then activates the same, oldest reminders. */
export function getActiveReminders(reminders: Reminder[]): Reminder[] {
  const enabledReminders = reminders
    .filter((reminder) => reminder.enabled)
    .sort(
      (first, second) => first.createdAt - second.createdAt || compareStrings(first.id, second.id),
    );
  return [
    ...enabledReminders.filter(({ type }) => type !== "thought").slice(0, MAX_LOCAL_REMINDER_COUNT),
    ...enabledReminders
      .filter(({ type }) => type === "thought")
      .slice(0, MAX_THOUGHT_REMINDER_COUNT),
  ];
}
