import { formatCount } from "src/domain/formatting";
import type { GateWait } from "src/domain/gate/gatePolicy";

/** Returns "once" for 1 and "3 times" for 3. */
export function formatOccurrenceCount(count: number): string {
  return count === 1 ? "once" : formatCount(count, "time");
}

/** Rounds down to whole minutes from 60 `unlockSeconds`. */
export function formatUnlockDuration(unlockSeconds: number): string {
  return unlockSeconds < 60
    ? formatCount(unlockSeconds, "second")
    : formatCount(Math.floor(unlockSeconds / 60), "minute");
}

/** Returns undefined for the guarded app's own wait, which needs no explanation. */
export function getWaitExplanation(wait: GateWait): string | undefined {
  if (wait.reason === "recentContinues") {
    const times = formatOccurrenceCount(wait.continueCount);
    return `A longer pause: you opened it ${times} in the past hour.`;
  }
  return wait.reason === "quietHours" ? "A longer pause: it’s your quiet hours." : undefined;
}
