import type { JournalKind } from "contracts/rows";
import { countDaysBetween } from "contracts/timeZones";
import { formatCount, formatDate } from "src/domain/formatting";

export const JOURNAL_KIND_LABELS: Record<JournalKind, string> = {
  reflection: "Reflection",
  answered_prayer: "Answered prayer",
  prayer_note: "Prayer note",
};

/** Returns "Prayed since October 12 · 87 days", or null if either date is missing or they match. */
export function formatPrayedPeriod(
  prayedSince: string | null,
  answeredOn: string | null,
): string | null {
  if (prayedSince === null || answeredOn === null || prayedSince >= answeredOn) {
    return null;
  }
  const dayCount = countDaysBetween(prayedSince, answeredOn);
  const startDate = formatDate(prayedSince, dayCount < 365 ? "MMMM D" : "MMM D, YYYY");
  return `Prayed since ${startDate} · ${formatCount(dayCount, "day")}`;
}
