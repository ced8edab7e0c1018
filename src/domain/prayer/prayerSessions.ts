import {
  PRAYER_FOCUSES,
  type PrayerFocus,
  type PrayerMinutes,
  type PrayerSession,
} from "contracts/content";
import { getEpochDay } from "contracts/timeZones";
import { getCyclicItem } from "src/domain/arrays";
import type { TimeOfDay } from "src/domain/localTime";
import generatedSessions from "src/generated/prayerSessions.json";

// JSON types `focus` as string; the content build guarantees the PrayerSession shape.
export const BUNDLED_SESSIONS = generatedSessions as PrayerSession[];

export const PRAYER_FOCUS_LABELS: Record<PrayerFocus, string> = {
  focus: "Focus",
  thanks: "Thanksgiving",
  confession: "Confession",
  intercession: "Intercession",
};

/** The landscape that stands for each focus. */
export const PRAYER_FOCUS_SCENES: Record<PrayerFocus, TimeOfDay> = {
  focus: "dawn",
  thanks: "dusk",
  confession: "night",
  intercession: "day",
};

export function getBundledSession(focus: PrayerFocus, minutes: PrayerMinutes): PrayerSession {
  const bundledSession = BUNDLED_SESSIONS.find(
    (session) => session.focus === focus && session.minutes === minutes,
  );
  if (!bundledSession) {
    throw new RangeError(`No bundled session has focus "${focus}" and minutes ${minutes}`);
  }
  return bundledSession;
}

/** Returns the focus of a calendar date (`YYYY-MM-DD`). Consecutive dates never share one. */
export function getDailyFocus(date: string): PrayerFocus {
  return getCyclicItem(PRAYER_FOCUSES, getEpochDay(date));
}
