import type { PrayerRequest } from "contracts/rows";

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
