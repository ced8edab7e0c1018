import { compareStrings } from "contracts/compareStrings";
import type { GateEvent, PrayerSessionLog } from "contracts/rows";
import { addDays, getInstant, getLocalDate } from "contracts/timeZones";
import { sumNumbers } from "src/domain/arrays";
import { type GateStats, getGateStats } from "src/domain/gate/gateStats";
import { getLocalHour } from "src/domain/localTime";

export const DAYS_PER_WEEK = 7;
const HOURS_PER_DAY = 24;
const PEAK_HOUR_COUNT = 2;
/** Fewer gates than this in the peak hours show no pattern. */
const MIN_PEAK_GATE_COUNT = 3;

export interface DayStats extends GateStats {
  date: string;
}

export interface WeekSummary {
  /** Oldest first. */
  days: DayStats[];
  shownCount: number;
  continuedCount: number;
  putDownCount: number;
  prayedMinutes: number;
  prayedDayCount: number;
}

export interface PeakGateHours {
  startTime: string;
  endTime: string;
  gateCount: number;
}

export interface WeeklyReview {
  /** The seven days that end today. */
  thisWeek: WeekSummary;
  lastWeek: WeekSummary;
  peakGateHours: PeakGateHours | null;
}

interface ReviewSource {
  events: GateEvent[];
  logs: PrayerSessionLog[];
  timeZone: string;
}

function filterToWeek({ events, logs, timeZone }: ReviewSource, lastDate: string): ReviewSource {
  const startAt = getInstant(addDays(lastDate, 1 - DAYS_PER_WEEK), "00:00", timeZone);
  const endAt = getInstant(addDays(lastDate, 1), "00:00", timeZone);
  return {
    events: events.filter(({ shownAt }) => startAt <= shownAt && shownAt < endAt),
    logs: logs.filter(({ startedAt }) => startAt <= startedAt && startedAt < endAt),
    timeZone,
  };
}

function summarizeWeek(source: ReviewSource, lastDate: string): WeekSummary {
  const { events, logs, timeZone } = filterToWeek(source, lastDate);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(lastDate, index + 1 - DAYS_PER_WEEK);
    return { date, ...getGateStats(events, date, timeZone) };
  });
  const prayedDates = logs
    .filter(({ completedSeconds }) => completedSeconds > 0)
    .map(({ startedAt }) => getLocalDate(startedAt, timeZone));

  return {
    days,
    shownCount: events.length,
    continuedCount: sumNumbers(days.map((day) => day.continuedCount)),
    putDownCount: sumNumbers(days.map((day) => day.putDownCount)),
    prayedMinutes: Math.round(sumNumbers(logs.map((log) => log.completedSeconds)) / 60),
    prayedDayCount: new Set(prayedDates).size,
  };
}

function formatHour(hour: number): string {
  return `${String(hour % HOURS_PER_DAY).padStart(2, "0")}:00`;
}

/** Returns the consecutive hours with the most gates. They may cross midnight. */
export function getPeakGateHours(events: GateEvent[], timeZone: string): PeakGateHours | null {
  const eventHours = events.map(({ shownAt }) => getLocalHour(shownAt, timeZone));
  const candidates = [...new Set(eventHours)].map((startHour) => ({
    startTime: formatHour(startHour),
    endTime: formatHour(startHour + PEAK_HOUR_COUNT),
    gateCount: eventHours.filter(
      (hour) => (hour - startHour + HOURS_PER_DAY) % HOURS_PER_DAY < PEAK_HOUR_COUNT,
    ).length,
  }));
  const [peak] = candidates.sort(
    (first, second) =>
      second.gateCount - first.gateCount || compareStrings(first.startTime, second.startTime),
  );
  return peak && peak.gateCount >= MIN_PEAK_GATE_COUNT ? peak : null;
}

export function buildWeeklyReview(source: ReviewSource, today: string): WeeklyReview {
  return {
    thisWeek: summarizeWeek(source, today),
    lastWeek: summarizeWeek(source, addDays(today, -DAYS_PER_WEEK)),
    peakGateHours: getPeakGateHours(filterToWeek(source, today).events, source.timeZone),
  };
}

export function hasActivity(week: WeekSummary): boolean {
  return week.shownCount > 0 || week.prayedDayCount > 0;
}
