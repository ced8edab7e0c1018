import type { GateEvent } from "contracts/rows";
import { getLocalDate } from "contracts/timeZones";

export interface GateStats {
  shownCount: number;
  continuedCount: number;
  putDownCount: number;
}

/** Counts the events whose local date in `timeZone` is `date`. */
export function getGateStats(events: GateEvent[], date: string, timeZone: string): GateStats {
  const outcomes = events
    .filter(({ shownAt }) => getLocalDate(shownAt, timeZone) === date)
    .map(({ outcome }) => outcome);
  return {
    shownCount: outcomes.length,
    continuedCount: outcomes.filter((outcome) => outcome === "continued").length,
    putDownCount: outcomes.filter((outcome) => outcome === "put_down").length,
  };
}
