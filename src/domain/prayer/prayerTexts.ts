import type { PrayerRequest } from "contracts/rows";
import { countDaysBetween, getLocalDate } from "contracts/timeZones";
import { formatDate } from "src/domain/formatting";

function formatPastDate(date: string, today: string): string {
  const elapsedDays = countDaysBetween(date, today);
  if (elapsedDays <= 1) {
    return elapsedDays === 1 ? "yesterday" : "today";
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "MMM D" : "MMM D, YYYY");
}

/** Returns, for example, "Added Jan 3 · Prayed yesterday". */
export function formatRequestDates(
  { createdAt, lastPrayedAt }: PrayerRequest,
  today: string,
  timeZone: string,
): string {
  const formatInstant = (instant: number): string =>
    formatPastDate(getLocalDate(instant, timeZone), today);
  const addedText = `Added ${formatInstant(createdAt)}`;
  return lastPrayedAt === null ? addedText : `${addedText} · Prayed ${formatInstant(lastPrayedAt)}`;
}

/** Rounds down, so that a session that ended early never reads as complete. */
export function formatPrayerDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.floor(seconds / 60)} min`;
}

/** Returns `m:ss`. */
export function formatTimer(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
