import type { GateEvent, PrayerSessionLog } from "contracts/rows";
import { HOUR_MS } from "contracts/timeZones";
import type { GateStats } from "src/domain/gate/gateStats";
import { isQuietAt, type QuietPeriod } from "src/domain/gate/quietHours";

const QUIET_HOURS_WAIT_SECONDS = 60;
const QUIET_HOURS_MAX_WINDOW_MIN = 5;
export const WAIT_INCREMENT_SECONDS = 5;
export const MAX_WAIT_SECONDS = 60;

export const QUIET_HOURS_DESCRIPTION = `In quiet hours you wait ${QUIET_HOURS_WAIT_SECONDS} seconds before you can continue, and an app stays open for at most ${QUIET_HOURS_MAX_WINDOW_MIN} minutes. You are never locked out.`;

/** A session that was skipped through or ended at once does not count as the day's prayer. */
const MIN_DAILY_PRAYER_SECONDS = 60;

export type GateWait =
  | { reason: "standard" | "quietHours"; waitSeconds: number }
  | { reason: "recentContinues"; waitSeconds: number; continueCount: number };

interface GateWaitInput {
  baseWaitSeconds: number;
  /** 0 if the increasing wait is off. */
  waitIncrementSeconds: number;
  /** The recent events of the app behind the gate. */
  appEvents: GateEvent[];
  quietPeriods: QuietPeriod[];
  now: number;
}

/** The choice was made `waitedSeconds` after the gate was shown. */
function isRecentContinue({ outcome, shownAt, waitedSeconds }: GateEvent, now: number): boolean {
  return (
    outcome === "continued" && shownAt <= now && now - (shownAt + waitedSeconds * 1000) < HOUR_MS
  );
}

/** Returns the longest wait that applies; no other rule can exceed that of quiet hours. */
export function getGateWait(input: GateWaitInput): GateWait {
  const { baseWaitSeconds, waitIncrementSeconds, now } = input;
  if (isQuietAt(input.quietPeriods, now)) {
    return { reason: "quietHours", waitSeconds: QUIET_HOURS_WAIT_SECONDS };
  }
  const continueCount = input.appEvents.filter((event) => isRecentContinue(event, now)).length;
  const waitSeconds = Math.min(
    baseWaitSeconds + continueCount * waitIncrementSeconds,
    MAX_WAIT_SECONDS,
  );
  return waitSeconds > baseWaitSeconds
    ? { reason: "recentContinues", waitSeconds, continueCount }
    : { reason: "standard", waitSeconds };
}

/** Returns the shortest window that applies: it ends no later than the next quiet period starts. */
export function getUnlockSeconds(
  unlockWindowMin: number,
  quietPeriods: QuietPeriod[],
  now: number,
): number {
  const windowMin = isQuietAt(quietPeriods, now)
    ? Math.min(unlockWindowMin, QUIET_HOURS_MAX_WINDOW_MIN)
    : unlockWindowMin;
  const nextStartAt = quietPeriods.find(({ startAt }) => startAt > now)?.startAt ?? Infinity;
  return Math.min(windowMin * 60, Math.ceil((nextStartAt - now) / 1000));
}

export function countsAsDailyPrayer(log: PrayerSessionLog): boolean {
  return !log.deleted && log.completedSeconds >= MIN_DAILY_PRAYER_SECONDS;
}

/** A dismissed gate does not count, or pressing Back would skip the prayer. */
export function isFirstGateOfDay({ continuedCount, putDownCount }: GateStats): boolean {
  return continuedCount + putDownCount === 0;
}
