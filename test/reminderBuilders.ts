import { buildReminder } from "test/builders";

export const MONDAY_TO_SATURDAY = 0b111_1110;

/** Returns `count` reminders, one for each hour from 00:15, oldest first. */
export function buildHourlyReminders(count: number, overrides = {}) {
  return Array.from({ length: count }, (_item, hour) =>
    buildReminder({ time: `${String(hour).padStart(2, "0")}:15`, createdAt: hour, ...overrides }),
  );
}
