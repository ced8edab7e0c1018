import type { PrayerRequest } from "contracts/rows";
import { getLocalDate } from "contracts/timeZones";

export type RequestStatus = PrayerRequest["status"];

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

/** Returns the local date of `createdAt`, or `today` if another device's clock ran ahead. */
export function getPrayedSince(request: PrayerRequest, today: string, timeZone: string): string {
  const createdOn = getLocalDate(request.createdAt, timeZone);
  return createdOn < today ? createdOn : today;
}
