// Local time is computed from an IANA zone name instead of the local getters of Date, because the
// server handles many zones and a running JavaScript engine may cache the previous system zone.
// The time zone plugin of dayjs is not used: it parses toLocaleString output, which Hermes cannot.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Assumed to contain at most one offset transition in every zone. */
const PERIOD_MS = 14 * DAY_MS;

interface OffsetPeriod {
  initialOffsetMs: number;
  finalOffsetMs: number;
  transitionAt: number;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
/** The key is the result of `getPeriodKey`. */
const cachedPeriods = new Map<string, OffsetPeriod>();

function getPeriodKey(instant: number, timeZone: string): string {
  return `${timeZone} ${Math.floor(instant / PERIOD_MS)}`;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      weekday: "short",
      hour: "2-digit",
      minute: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

const SHORT_WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/** `instant` must be a whole minute. */
function readIntlOffsetMs(instant: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(instant);
  const weekday = SHORT_WEEKDAY_NAMES.findIndex((name) => text.includes(name));
  const time = /(\d+):(\d+)/.exec(text);
  if (weekday === -1 || !time) {
    throw new RangeError(`Expected a weekday and HH:mm from Intl, received "${text}"`);
  }
  const utcDate = new Date(instant);
  const dayDifference = ((weekday - utcDate.getUTCDay() + 8) % 7) - 1;
  // With hour12: false, some engines format midnight as 24:00.
  const hourDifference = (Number(time[1]) % 24) - utcDate.getUTCHours();
  const minuteDifference = Number(time[2]) - utcDate.getUTCMinutes();
  return dayDifference * DAY_MS + hourDifference * HOUR_MS + minuteDifference * MINUTE_MS;
}

/** Returns the period that contains `instant`, with its transition found by binary search. */
function computeOffsetPeriod(
  instant: number,
  readOffsetMs: (instant: number) => number,
): OffsetPeriod {
  let lowerBound = Math.floor(instant / PERIOD_MS) * PERIOD_MS;
  let upperBound = lowerBound + PERIOD_MS;
  const initialOffsetMs = readOffsetMs(lowerBound);
  const finalOffsetMs = readOffsetMs(upperBound);
  while (initialOffsetMs !== finalOffsetMs && upperBound - lowerBound > MINUTE_MS) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(midpoint) === initialOffsetMs) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return { initialOffsetMs, finalOffsetMs, transitionAt: upperBound };
}

/** Parses a zone such as `GMT+08:00`, which a phone without a named zone reports and Intl rejects. */
export function parseFixedOffsetMs(timeZone: string): number | undefined {
  const match = /^GMT([+-])([01]?\d):?([0-5]\d)?$/.exec(timeZone);
  if (!match) {
    return undefined;
  }
  const [, sign, hours, minutes = "0"] = match;
  return (sign === "+" ? 1 : -1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Throws a RangeError if `timeZone` is unknown. Cached, because Intl calls are slow on Hermes. */
export function getUtcOffsetMs(instant: number, timeZone: string): number {
  const fixedOffsetMs = parseFixedOffsetMs(timeZone);
  if (fixedOffsetMs !== undefined) {
    return fixedOffsetMs;
  }
  const periodKey = getPeriodKey(instant, timeZone);
  let period = cachedPeriods.get(periodKey);
  if (!period) {
    period = computeOffsetPeriod(instant, (sample) => readIntlOffsetMs(sample, timeZone));
    cachedPeriods.set(periodKey, period);
  }
  return instant < period.transitionAt ? period.initialOffsetMs : period.finalOffsetMs;
}

/**
 * Caches the offsets of the week around `now` from Date, which spares the launch the initialization
 * of Intl. Call it only at process start, while Date's zone is certain to be `systemTimeZone`.
 */
export function cacheSystemOffsets(now: number, systemTimeZone: string): void {
  for (const instant of [now - PERIOD_MS / 4, now + PERIOD_MS / 4]) {
    const period = computeOffsetPeriod(
      instant,
      (sample) => -new Date(sample).getTimezoneOffset() * MINUTE_MS,
    );
    cachedPeriods.set(getPeriodKey(instant, systemTimeZone), period);
  }
}

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getLocalDate(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. A time that
 * occurs twice gives the first occurrence; a skipped time moves forward by the length of the gap.
 */
export function getInstant(date: string, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallClock - getUtcOffsetMs(wallClock - DAY_MS, timeZone);
  const withLaterOffset = wallClock - getUtcOffsetMs(wallClock + DAY_MS, timeZone);
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    (instant) => instant + getUtcOffsetMs(instant, timeZone) === wallClock,
  );
  return exactInstant ?? withEarlierOffset;
}
