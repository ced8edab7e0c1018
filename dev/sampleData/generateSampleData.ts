import * as v from "valibot";

import { PRAYER_FOCUSES, thoughtSchema } from "contracts/content";
import { ALL_WEEKDAYS } from "contracts/fields";
import type { ContentByTable, Row, SyncFields, TableName } from "contracts/rows";
import { addDays, DAY_MS, getInstant, getLocalDate, HOUR_MS } from "contracts/timeZones";
import { getSampleApp } from "dev/fakes/sampleApps";
import { ENTRY_SENTENCES, ENTRY_TEXTS, PRAYER_REQUESTS } from "dev/sampleData/sampleTexts";
import { createSeededRandom, type SeededRandom } from "dev/sampleData/seededRandom";
import { DEFAULT_GATE_TIMING } from "src/domain/gate/gateTiming";
import { getEditFields } from "src/domain/rowEdits";
import { getSavedVerseId, listVerses } from "src/domain/verses";
import starterThoughts from "src/generated/starterThoughts.json";

const SAMPLE_SIZES = {
  threeWeeks: { dayCount: 21, entryCount: 18, logCount: 16, eventCount: 260, verseCount: 4 },
  oneMonth: { dayCount: 30, entryCount: 42, logCount: 30, eventCount: 820, verseCount: 6 },
  oneYear: { dayCount: 365, entryCount: 500, logCount: 365, eventCount: 10_000, verseCount: 30 },
  tenYears: {
    dayCount: 3650,
    entryCount: 5000,
    logCount: 3650,
    eventCount: 100_000,
    verseCount: 120,
  },
};

export type SampleSize = keyof typeof SAMPLE_SIZES;
export type SampleData = { [Table in TableName]: Row<Table>[] };

interface SampleDataOptions {
  size: SampleSize;
  /** No row is later than this instant. */
  now: number;
  timeZone: string;
  installationId: string;
  seed?: number;
}

const APP_LABELS = ["Instagram", "YouTube", "News"];
/** Assigned round-robin, so that a few consecutive entries include all three kinds. */
const ENTRY_KINDS = [
  "reflection",
  "answered_prayer",
  "prayer_note",
  "reflection",
  "prayer_note",
  "reflection",
] as const;
const MONDAY_TO_FRIDAY = 0b011_1110;
const EARLIEST_HOUR = 6;
const LATEST_HOUR = 23;

function createRow<Content>(id: string, updatedAt: number, content: Content): Content & SyncFields {
  return { id, ...content, ...getEditFields(undefined, updatedAt), deleted: false };
}

/** Returns `count` instants from EARLIEST_HOUR to LATEST_HOUR, distributed evenly over the days. */
function generateInstants(
  count: number,
  { size, now, timeZone }: SampleDataOptions,
  random: SeededRandom,
): number[] {
  const midnight = getInstant(getLocalDate(now, timeZone), "00:00", timeZone);
  return Array.from({ length: count }, (_, index) => {
    const dayOffset = Math.floor((index * SAMPLE_SIZES[size].dayCount) / count);
    const instant =
      midnight -
      dayOffset * DAY_MS +
      random.getInteger(EARLIEST_HOUR * HOUR_MS, LATEST_HOUR * HOUR_MS);
    return instant > now ? instant - DAY_MS : instant;
  });
}

function generateEntry(
  index: number,
  createdAt: number,
  timeZone: string,
  random: SeededRandom,
): ContentByTable["journalEntries"] {
  const kind = ENTRY_KINDS[index % ENTRY_KINDS.length] ?? "reflection";
  const { title, firstSentence } = random.pickItem(ENTRY_TEXTS[kind]);
  const sentences = Array.from({ length: random.getInteger(1, 6) }, () =>
    random.pickItem(ENTRY_SENTENCES),
  );
  const answeredOn = kind === "answered_prayer" ? getLocalDate(createdAt, timeZone) : null;
  return {
    kind,
    title,
    body: [firstSentence, ...new Set(sentences)].join(" "),
    prayedSince: answeredOn && addDays(answeredOn, -random.getInteger(3, 200)),
    answeredOn,
    linkedThoughtId: null,
    linkedLogId: null,
    conflictOfId: null,
    createdAt,
  };
}

function generateLog(startedAt: number, random: SeededRandom): ContentByTable["prayerLogs"] {
  const focus = random.pickItem(PRAYER_FOCUSES);
  const minutes = random.pickItem([2, 2, 5, 5, 5, 10, 20]);
  const finished = random.getInteger(1, 6) > 1;
  const completedSeconds = finished ? minutes * 60 : random.getInteger(30, minutes * 60 - 1);
  return { sessionId: `${focus}-${minutes}`, focus, startedAt, completedSeconds, finished };
}

/** Returns rows that have not synced. The same options give the same rows. */
export function generateSampleData(options: SampleDataOptions): SampleData {
  const { size, now, timeZone, installationId, seed = 1 } = options;
  const { dayCount, entryCount, logCount, eventCount, verseCount } = SAMPLE_SIZES[size];
  const random = createSeededRandom(seed);
  const createdAt = now - dayCount * DAY_MS;
  const verses = listVerses("WEB");
  const guardedApps = APP_LABELS.map((label, index) =>
    createRow(`sample-app-${index}-${installationId}`, createdAt, {
      ...DEFAULT_GATE_TIMING,
      installationId,
      platformToken: getSampleApp(label).platformToken,
      label,
      enabled: true,
      createdAt: createdAt + index,
    }),
  );
  const reminderFields = { enabled: true, createdAt };

  return {
    journalEntries: generateInstants(entryCount, options, random).map((instant, index) =>
      createRow(`sample-entry-${index}`, instant, generateEntry(index, instant, timeZone, random)),
    ),
    prayerLogs: generateInstants(logCount, options, random).map((instant, index) =>
      createRow(`sample-log-${index}`, instant, generateLog(instant, random)),
    ),
    prayerRequests: PRAYER_REQUESTS.map((request, index) =>
      createRow(`sample-request-${index}`, createdAt, {
        ...request,
        lastPrayedAt: null,
        createdAt: createdAt + index,
      }),
    ),
    savedThoughts: v
      .parse(v.array(thoughtSchema), starterThoughts.thoughts)
      .slice(0, 3)
      .map(({ id, type, title }, index) =>
        createRow(id, now, { type, title, savedAt: now - index * DAY_MS }),
      ),
    savedVerses: verses
      .slice(0, verseCount)
      .map((verse, index) =>
        createRow(getSavedVerseId(verse), now, { savedAt: now - index * DAY_MS }),
      ),
    reminders: [
      { ...reminderFields, type: "verse" as const, time: "07:30", days: ALL_WEEKDAYS },
      { ...reminderFields, type: "prayer" as const, time: "21:00", days: MONDAY_TO_FRIDAY },
    ].map((reminder) => createRow(`sample-reminder-${reminder.type}`, createdAt, reminder)),
    guardedApps,
    gateSchedules: [
      // Disabled, so that the Gate appears at any hour.
      createRow("sample-schedule", createdAt, {
        days: ALL_WEEKDAYS,
        startTime: "21:30",
        endTime: "07:00",
        enabled: false,
        createdAt,
      }),
    ],
    gateEvents: generateInstants(eventCount, options, random).map((shownAt, index) => {
      const outcome = random.pickItem([
        "put_down",
        "put_down",
        "continued",
        "continued",
        "dismissed",
      ] as const);
      return createRow(`sample-event-${index}`, shownAt, {
        guardedAppId: random.pickItem(guardedApps).id,
        verseId: random.pickItem(verses).id,
        shownAt,
        outcome,
        waitedSeconds: outcome === "continued" ? random.getInteger(5, 12) : random.getInteger(0, 6),
      });
    }),
  };
}
