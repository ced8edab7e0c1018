import { ALL_WEEKDAYS, includesWeekday } from "contracts/fields";
import type { Reminder } from "contracts/rows";
import {
  addDays,
  getInstant,
  getLocalDate,
  getUtcOffsetMs,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
} from "contracts/timeZones";
import { getActiveReminders, type LocalReminderType } from "src/domain/reminders/reminderRules";
import { getReminderBody, REMINDER_TITLES } from "src/domain/reminders/reminderTexts";

/** The limit of iOS. It also bounds the work on Android. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;

export const NOTIFICATION_ID_PREFIX = "reminder_";

/** Two weeks and a day, so that every weekday has an occurrence that DST does not skip. */
const PLANNED_DAY_COUNT = 15;

/** An inexact alarm can be late. A plan keeps it this long, so that it is not cancelled early. */
const MAX_ALARM_DELAY_MS = 3 * HOUR_MS;

/**
 * `calendar` (iOS): a trigger can repeat at a wall-clock time, but a delivery runs no code.
 * `alarm` (Android): a repeating trigger drifts across DST, but a delivery can extend the plan.
 */
export type TriggerKind = "calendar" | "alarm";

type Repeat = "none" | "daily" | "weekly";

export interface PlannedNotification {
  /** Two notifications with the same id are interchangeable. */
  id: string;
  type: LocalReminderType;
  title: string;
  body: string;
  /** A repeating trigger takes only the local time, and if weekly the weekday, of this instant. */
  fireAt: number;
  repeat: Repeat;
}

interface ReminderPlan {
  notifications: PlannedNotification[];
  /** The last delivery unless the app is opened before it; null if deliveries continue. */
  endsAt: number | null;
}

interface PlanContext {
  now: number;
  timeZone: string;
  triggerKind: TriggerKind;
}

interface TimeSlot {
  type: LocalReminderType;
  time: string;
  days: number;
}

interface Occurrence extends TimeSlot {
  date: string;
  fireAt: number;
}

/** Merges reminders of one type and time, which a sync can leave with shared weekdays. */
function getTimeSlots(reminders: Reminder[]): TimeSlot[] {
  const slotsByKey = new Map<string, TimeSlot>();
  for (const { type, time, days } of getActiveReminders(reminders)) {
    if (type !== "thought") {
      const key = `${type} ${time}`;
      slotsByKey.set(key, { type, time, days: days | (slotsByKey.get(key)?.days ?? 0) });
    }
  }
  return [...slotsByKey.values()];
}

function listOccurrences(slot: TimeSlot, afterInstant: number, timeZone: string): Occurrence[] {
  const firstDate = getLocalDate(afterInstant, timeZone);
  return Array.from({ length: PLANNED_DAY_COUNT }, (_item, index) => addDays(firstDate, index))
    .filter((date) => includesWeekday(slot.days, getWeekday(date)))
    .map((date) => ({ ...slot, date, fireAt: getInstant(date, slot.time, timeZone) }))
    .filter(({ fireAt }) => fireAt > afterInstant);
}

function createNotification(
  { type, date, time, fireAt }: Occurrence,
  repeat: Repeat,
): PlannedNotification {
  return {
    id: `${NOTIFICATION_ID_PREFIX}${type}_${repeat}_${date}_${time}_${fireAt}`,
    type,
    title: REMINDER_TITLES[type],
    body: getReminderBody(type, date, time),
    fireAt,
    repeat,
  };
}

function planRepeatingTriggers(
  slot: TimeSlot,
  repeat: "daily" | "weekly",
  { now, timeZone }: PlanContext,
): PlannedNotification[] {
  // The margin keeps fireAt in the future until it is scheduled. The trigger ignores its date.
  const occurrences = listOccurrences(slot, now + MINUTE_MS, timeZone).filter(
    // A trigger made from a time that DST skips would repeat an hour late.
    ({ date, time, fireAt }) =>
      fireAt + getUtcOffsetMs(fireAt, timeZone) === Date.parse(`${date}T${time}:00Z`),
  );
  const weekdays = occurrences.map(({ date }) => getWeekday(date));
  return occurrences
    .filter(({ date }, index) => weekdays.indexOf(getWeekday(date)) === index)
    .slice(0, repeat === "daily" ? 1 : undefined)
    .map((occurrence) => createNotification(occurrence, repeat));
}

function planSingleTriggers(
  slots: TimeSlot[],
  afterInstant: number,
  timeZone: string,
): PlannedNotification[] {
  return slots
    .flatMap((slot) => listOccurrences(slot, afterInstant, timeZone))
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT)
    .map((occurrence) => createNotification(occurrence, "none"));
}

export function planReminders(reminders: Reminder[], context: PlanContext): ReminderPlan {
  const { now, timeZone, triggerKind } = context;
  const slots = getTimeSlots(reminders);
  if (triggerKind === "alarm") {
    const notifications = planSingleTriggers(slots, now - MAX_ALARM_DELAY_MS, timeZone);
    return { notifications, endsAt: null };
  }

  const weeklyTriggers = slots.flatMap((slot) => planRepeatingTriggers(slot, "weekly", context));
  if (weeklyTriggers.length <= MAX_PENDING_NOTIFICATION_COUNT) {
    return { notifications: weeklyTriggers, endsAt: null };
  }
  const mixedTriggers = slots.flatMap((slot) =>
    planRepeatingTriggers(slot, slot.days === ALL_WEEKDAYS ? "daily" : "weekly", context),
  );
  if (mixedTriggers.length <= MAX_PENDING_NOTIFICATION_COUNT) {
    return { notifications: mixedTriggers, endsAt: null };
  }
  const notifications = planSingleTriggers(slots, now, timeZone);
  return { notifications, endsAt: Math.max(...notifications.map(({ fireAt }) => fireAt)) };
}
