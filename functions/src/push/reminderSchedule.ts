import { includesWeekday } from "contracts/fields";
import type { ThoughtReminder } from "contracts/push";
import { addDays, getInstant, getLocalDate, getWeekday } from "contracts/timeZones";

// Offset -1 covers a skipped time that moves past midnight; offset 7 covers a weekly reminder.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

interface ReminderSchedule {
  reminders: ThoughtReminder[];
  timeZone: string;
}

/** Returns the first occurrence at or after `earliestAt`, or null if there is no reminder. */
export function getNextOccurrence(
  { reminders, timeZone }: ReminderSchedule,
  earliestAt: number,
): number | null {
  const localDate = getLocalDate(earliestAt, timeZone);
  const occurrences = DAY_OFFSETS.map((dayOffset) => addDays(localDate, dayOffset))
    .flatMap((date) =>
      reminders
        .filter(({ days }) => includesWeekday(days, getWeekday(date)))
        .map(({ time }) => getInstant(date, time, timeZone)),
    )
    .filter((instant) => instant >= earliestAt);
  return occurrences.length > 0 ? Math.min(...occurrences) : null;
}
