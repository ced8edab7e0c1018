import type { JournalEntry, PrayerSessionLog } from "contracts/rows";
import { getInstant, getLocalDate } from "contracts/timeZones";

export interface TimelineItem {
  row: JournalEntry | PrayerSessionLog;
  occurredAt: number;
}

export interface TimelineMonth {
  /** `YYYY-MM`. */
  key: string;
  year: number;
  /** Newest first. */
  data: TimelineItem[];
}

/** An answered prayer occurs on `answeredOn`: at noon, unless it was also written on that day. */
function getEntryInstant({ kind, answeredOn, createdAt }: JournalEntry, timeZone: string): number {
  if (kind !== "answered_prayer" || answeredOn === null) {
    return createdAt;
  }
  return answeredOn === getLocalDate(createdAt, timeZone)
    ? createdAt
    : getInstant(answeredOn, "12:00", timeZone);
}

/** Returns the months that have an item, newest first. */
export function groupTimeline(
  entries: JournalEntry[],
  logs: PrayerSessionLog[],
  timeZone: string,
): TimelineMonth[] {
  const items: TimelineItem[] = [
    ...entries.map((row) => ({ row, occurredAt: getEntryInstant(row, timeZone) })),
    ...logs.map((row) => ({ row, occurredAt: row.startedAt })),
  ].sort((first, second) => second.occurredAt - first.occurredAt);

  // Comparing with the month's first instant converts one date per month instead of one per item.
  const months: TimelineMonth[] = [];
  let monthItems: TimelineItem[] = [];
  let monthStartAt = Infinity;
  for (const item of items) {
    if (item.occurredAt < monthStartAt) {
      const key = getLocalDate(item.occurredAt, timeZone).slice(0, 7);
      monthStartAt = getInstant(`${key}-01`, "00:00", timeZone);
      monthItems = [];
      months.push({ key, year: Number(key.slice(0, 4)), data: monthItems });
    }
    monthItems.push(item);
  }
  return months;
}

/** Returns the months of `startYear` and of every year before it. */
export function listMonthsFromYear(months: TimelineMonth[], startYear: number): TimelineMonth[] {
  return months.filter(({ year }) => year <= startYear);
}
