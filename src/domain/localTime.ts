import { countDaysBetween, getUtcOffsetMs } from "contracts/timeZones";

export type TimeOfDay = "dawn" | "day" | "dusk" | "night";

/** Returns the day of the year, 1 to 366, of a calendar date (`YYYY-MM-DD`). */
export function getDayIndex(date: string): number {
  return countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
}

export function getLocalHour(instant: number, timeZone: string): number {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).getUTCHours();
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString().slice(11, 16);
}

export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 21) {
    return "night";
  }
  if (hour < 10) {
    return "dawn";
  }
  return hour < 17 ? "day" : "dusk";
}
