import * as v from "valibot";

import { compareStrings } from "contracts/compareStrings";
import type { PrayerFocus, PrayerSession } from "contracts/content";
import { listPrayerSessionsResponseSchema, type LockedPrayerSession } from "contracts/library";
import { BUNDLED_SESSIONS } from "src/domain/prayer/prayerSessions";

/** Keeps the cache, at up to 3 bytes per character, below Android's limit of 2 MB per value. */
const MAX_CACHED_SESSION_CHARACTERS = 500_000;

export const publishedSessionsSchema = v.omit(listPrayerSessionsResponseSchema, ["nextCursor"]);
export type PublishedSessions = v.InferOutput<typeof publishedSessionsSchema>;

export type ListedSession = PrayerSession | LockedPrayerSession;

export function isLockedSession(session: ListedSession): boolean {
  return !("steps" in session);
}

/** Removes the steps of every premium session. */
export function lockPremiumSessions(published: PublishedSessions): PublishedSessions {
  return {
    sessions: published.sessions.filter(({ premium }) => !premium),
    lockedSessions: [
      ...published.lockedSessions,
      ...published.sessions
        .filter(({ premium }) => premium)
        .map(({ id, title, focus, minutes }) => ({ id, title, focus, minutes })),
    ],
  };
}

/** Omits the sessions that do not fit in the cache; they remain available while online. */
export function limitCacheSize(published: PublishedSessions): PublishedSessions {
  let characterCount = 0;
  function fitsInCache(session: ListedSession): boolean {
    characterCount += JSON.stringify(session).length;
    return characterCount <= MAX_CACHED_SESSION_CHARACTERS;
  }
  return {
    sessions: published.sessions.filter((session) => fitsInCache(session)),
    lockedSessions: published.lockedSessions.filter((session) => fitsInCache(session)),
  };
}

/** Returns the bundled sessions of `focus` and then the published ones, each shortest first. */
export function listFocusSessions(
  focus: PrayerFocus,
  { sessions, lockedSessions }: PublishedSessions,
): ListedSession[] {
  const groups: ListedSession[][] = [BUNDLED_SESSIONS, [...sessions, ...lockedSessions]];
  return groups.flatMap((group) =>
    group
      .filter((session) => session.focus === focus)
      .sort(
        (first, second) => first.minutes - second.minutes || compareStrings(first.id, second.id),
      ),
  );
}
