import {
  PRAYER_REQUEST_NAME_MAX_LENGTH,
  PRAYER_REQUEST_NOTE_MAX_LENGTH,
  type PrayerRequest,
} from "contracts/rows";
import { DAY_MS, getLocalDate } from "contracts/timeZones";
import { formatCount, formatDate } from "src/domain/formatting";

export type RequestStatus = PrayerRequest["status"];
export type RequestDraft = Pick<PrayerRequest, "name" | "note">;
export type RequestErrors = Partial<Record<keyof RequestDraft, string>>;

/** Returns the active requests: those never prayed for, then the least recently prayed for. */
export function getRequestQueue(requests: PrayerRequest[]): PrayerRequest[] {
  return requests
    .filter(({ status }) => status === "active")
    .sort(
      (first, second) =>
        (first.lastPrayedAt ?? 0) - (second.lastPrayedAt ?? 0) ||
        first.createdAt - second.createdAt,
    );
}

/** Returns the requests that have `status`, newest first. */
export function listRequests(requests: PrayerRequest[], status: RequestStatus): PrayerRequest[] {
  return requests
    .filter((request) => request.status === status)
    .sort((first, second) => second.createdAt - first.createdAt);
}

export function trimRequestDraft({ name, note }: RequestDraft): RequestDraft {
  return { name: name.trim(), note: note.trim() };
}

function getLengthError(text: string, maxLength: number): string | undefined {
  return text.length > maxLength
    ? `This is ${formatCount(text.length - maxLength, "character")} too long.`
    : undefined;
}

export function validateRequestDraft(draft: RequestDraft): RequestErrors {
  const { name, note } = trimRequestDraft(draft);
  return {
    name:
      name === ""
        ? "Add a name or a few words."
        : getLengthError(name, PRAYER_REQUEST_NAME_MAX_LENGTH),
    note: getLengthError(note, PRAYER_REQUEST_NOTE_MAX_LENGTH),
  };
}

/** Returns the local date of `createdAt`, or `today` if another device's clock ran ahead. */
export function getPrayedSince(request: PrayerRequest, today: string, timeZone: string): string {
  const createdOn = getLocalDate(request.createdAt, timeZone);
  return createdOn < today ? createdOn : today;
}

function formatPastDate(date: string, today: string): string {
  const elapsedDays = (Date.parse(today) - Date.parse(date)) / DAY_MS;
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
