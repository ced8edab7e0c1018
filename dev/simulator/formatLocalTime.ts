import { getUtcOffsetMs } from "contracts/timeZones";

/** Returns the time of day at `instant` in `timeZone` as `HH:mm`. */
export function formatLocalTime(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString().slice(11, 16);
}
