import * as v from "valibot";

const LAST_MILLISECOND_OF_YEAR_9999 = 253_402_300_799_999;

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(minLength), v.maxLength(maxLength));
}

function isExistingDate(date: string): boolean {
  const timestamp = Date.parse(date);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString().startsWith(date);
}

/** Safe as part of a storage key and of a Firestore document id. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z\d][\w.-]{0,127}$/));

/** Milliseconds since the Unix epoch. */
export const timestampSchema = createIntegerSchema(0, LAST_MILLISECOND_OF_YEAR_9999);

/** `YYYY-MM-DD`, without a time zone. */
export const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate, "Expected a date that exists in the calendar"),
);

/** `HH:mm` on the 24-hour clock. */
export const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

export const ALL_WEEKDAYS = 0b111_1111;

/** Bit 0 is Sunday and bit 6 is Saturday. At least one bit is set. */
export const weekdayMaskSchema = createIntegerSchema(1, ALL_WEEKDAYS);

export function includesWeekday(weekdayMask: number, weekday: number): boolean {
  return (weekdayMask & (1 << weekday)) !== 0;
}

export function toggleWeekday(weekdayMask: number, weekday: number): number {
  return weekdayMask ^ (1 << weekday);
}
