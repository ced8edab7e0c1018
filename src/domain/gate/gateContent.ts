import gatePrayers from "content/gatePrayers.json";
import type { Translation, Verse } from "contracts/content";
import type { PrayerRequest } from "contracts/rows";
import { getCyclicItem } from "src/domain/arrays";
import { hashString } from "src/domain/hashString";
import { getTimeOfDay } from "src/domain/localTime";
import { getRequestQueue } from "src/domain/prayer/prayerRequests";
import { listVerses } from "src/domain/verses";

/** A longer verse does not fit above the Gate's buttons at its type size. */
export const MAX_GATE_VERSE_LENGTH = 130;
const GATES_PER_PRAYER_REQUEST = 3;

/** Chooses a short verse that is not among the latest of `recentVerseIds`, which is newest first. */
export function chooseGateVerse(
  seed: string,
  translation: Translation,
  recentVerseIds: string[],
): Verse {
  const shortVerses = listVerses(translation).filter(
    ({ text }) => text.length <= MAX_GATE_VERSE_LENGTH,
  );
  const excludedIds = new Set(recentVerseIds.slice(0, shortVerses.length / 2));
  const candidates = shortVerses.filter(({ id }) => !excludedIds.has(id));
  return getCyclicItem(candidates, hashString(seed));
}

function listPrayersForHour(hour: number): string[] {
  switch (getTimeOfDay(hour)) {
    case "dawn": {
      return [...gatePrayers.morning, ...gatePrayers.anyTime];
    }
    case "night": {
      return [...gatePrayers.night, ...gatePrayers.anyTime];
    }
    default: {
      return gatePrayers.anyTime;
    }
  }
}

export function chooseGatePrayer(seed: string, hour: number, previousPrayer?: string): string {
  const candidates = listPrayersForHour(hour).filter((prayer) => prayer !== previousPrayer);
  return getCyclicItem(candidates, hashString(seed));
}

/** Returns the first request of the queue for about one seed in three. */
export function choosePrayerRequest(
  seed: string,
  requests: PrayerRequest[],
): PrayerRequest | undefined {
  return hashString(seed) % GATES_PER_PRAYER_REQUEST === 0
    ? getRequestQueue(requests)[0]
    : undefined;
}

/** The native shield shows one prayer for a whole day, so it never names a time of day. */
export function getShieldPrayer(dayIndex: number): string {
  return getCyclicItem(gatePrayers.anyTime, dayIndex);
}
