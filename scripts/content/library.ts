import path from "node:path";

import {
  PRAYER_FOCUSES,
  PRAYER_MINUTES,
  type PrayerSession,
  type Thought,
} from "contracts/content";
import {
  assertNoErrors,
  type ContentEntry,
  type ParseResult,
  readContentDirectory,
} from "scripts/content/contentFiles";
import { parsePrayerSession } from "scripts/content/prayerSessions";
import { parseThought } from "scripts/content/thoughts";

export const CONTENT_DIRECTORY = path.join(__dirname, "../../content");

const BUNDLED_SESSION_IDS = new Set(
  PRAYER_FOCUSES.flatMap((focus) => PRAYER_MINUTES.map((minutes) => `${focus}-${minutes}`)),
);

/** The content that is published to the server, keyed by the name of its Firestore collection. */
export interface Library {
  thoughts: ContentEntry<Thought>[];
  prayerSessions: ContentEntry<PrayerSession>[];
}

function parsePublishedSession(filePath: string, fileText: string): ParseResult<PrayerSession> {
  return BUNDLED_SESSION_IDS.has(path.parse(filePath).name)
    ? { success: false, errors: [`${filePath}: id: A bundled session has this file name`] }
    : parsePrayerSession(filePath, fileText);
}

/** Throws one error that lists the invalid fields of all files. */
export function readLibrary(contentDirectory: string): Library {
  const thoughts = readContentDirectory(
    path.join(contentDirectory, "thoughts"),
    ".md",
    parseThought,
  );
  const prayerSessions = readContentDirectory(
    path.join(contentDirectory, "publishedPrayerSessions"),
    ".yaml",
    parsePublishedSession,
  );
  assertNoErrors([...thoughts.errors, ...prayerSessions.errors]);
  return { thoughts: thoughts.entries, prayerSessions: prayerSessions.entries };
}
