import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import { ALL_WEEKDAYS, includesWeekday } from "contracts/fields";

dayjs.extend(utc);

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

const WEEKDAY_MASK_LABELS = new Map([
  [ALL_WEEKDAYS, "Every day"],
  [0b011_1110, "Weekdays"],
  [0b100_0001, "Weekends"],
]);

export type HourFormat = "12-hour" | "24-hour";

/** Formats a calendar date (`YYYY-MM-DD`) with a dayjs `template`. */
export function formatDate(date: string, template: string): string {
  return dayjs.utc(date).format(template);
}

/** `time` is `HH:mm`. */
export function formatTime(time: string, hourFormat: HourFormat): string {
  return hourFormat === "24-hour" ? time : dayjs.utc(`2000-01-01T${time}`).format("h:mm A");
}

export function formatTimeRange(
  { startTime, endTime }: { startTime: string; endTime: string },
  hourFormat: HourFormat,
): string {
  return `${formatTime(startTime, hourFormat)} – ${formatTime(endTime, hourFormat)}`;
}

export function formatWeekdays(weekdayMask: number): string {
  return (
    WEEKDAY_MASK_LABELS.get(weekdayMask) ??
    WEEKDAY_NAMES.filter((_name, weekday) => includesWeekday(weekdayMask, weekday))
      .map((name) => name.slice(0, 3))
      .join(", ")
  );
}

export function formatInteger(value: number): string {
  return String(value).replaceAll(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns "1 app" or "1,200 apps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
