import { includesWeekday } from "contracts/fields";
import type { GateSchedule } from "contracts/rows";
import { addDays, getInstant, getLocalDate, getWeekday } from "contracts/timeZones";

type TimeRange = Pick<GateSchedule, "startTime" | "endTime">;
export type ScheduleFields = Pick<GateSchedule, "days" | "startTime" | "endTime">;
type ScheduleErrors = Partial<Record<"days" | "endTime", string>>;

export interface QuietPeriod {
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

export function crossesMidnight({ startTime, endTime }: TimeRange): boolean {
  return endTime <= startTime;
}

function includesTime(range: TimeRange, time: string): boolean {
  const { startTime, endTime } = range;
  return crossesMidnight(range)
    ? time >= startTime || time < endTime
    : time >= startTime && time < endTime;
}

/** Returns whether the hours of `schedule` contain all of `range`. Weekdays are ignored. */
export function includesTimeRange(schedule: TimeRange, range: TimeRange): boolean {
  return includesTime(schedule, range.startTime) && !includesTime(range, schedule.endTime);
}

export function validateSchedule({ days, startTime, endTime }: ScheduleFields): ScheduleErrors {
  const errors: ScheduleErrors = {};
  if (days === 0) {
    errors.days = "Choose at least one day.";
  }
  if (startTime === endTime) {
    errors.endTime = "Choose an end that differs from the start.";
  }
  return errors;
}

function getPeriod(schedule: ScheduleFields, startDate: string, timeZone: string): QuietPeriod {
  const endDate = crossesMidnight(schedule) ? addDays(startDate, 1) : startDate;
  return {
    startAt: getInstant(startDate, schedule.startTime, timeZone),
    endAt: getInstant(endDate, schedule.endTime, timeZone),
  };
}

function mergePeriods(periods: QuietPeriod[]): QuietPeriod[] {
  const mergedPeriods: QuietPeriod[] = [];
  for (const period of [...periods].sort((first, second) => first.startAt - second.startAt)) {
    const previousPeriod = mergedPeriods.at(-1);
    if (previousPeriod && period.startAt <= previousPeriod.endAt) {
      previousPeriod.endAt = Math.max(previousPeriod.endAt, period.endAt);
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  return mergedPeriods;
}

/** Returns the periods that start from yesterday to tomorrow, in order, with overlaps merged. */
export function listQuietPeriods(
  schedules: GateSchedule[],
  now: number,
  timeZone: string,
): QuietPeriod[] {
  const today = getLocalDate(now, timeZone);
  const periods = [addDays(today, -1), today, addDays(today, 1)].flatMap((date) =>
    schedules
      .filter(({ enabled, days }) => enabled && includesWeekday(days, getWeekday(date)))
      .map((schedule) => getPeriod(schedule, date, timeZone)),
  );
  // A period inside the hour that DST skips has no duration.
  return mergePeriods(periods.filter(({ startAt, endAt }) => startAt < endAt));
}

export function isQuietAt(periods: QuietPeriod[], instant: number): boolean {
  return periods.some(({ startAt, endAt }) => startAt <= instant && instant < endAt);
}
