import * as v from "valibot";

import { PRAYER_FOCUSES, thoughtSchema } from "contracts/content";
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
  weekdayMaskSchema,
} from "contracts/fields";

export const JOURNAL_KINDS = ["reflection", "answered_prayer", "prayer_note"] as const;
const GATE_OUTCOMES = ["continued", "put_down", "dismissed"] as const;
const REMINDER_TYPES = ["prayer", "verse", "thought"] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];
export type GateOutcome = (typeof GATE_OUTCOMES)[number];
export type ReminderType = (typeof REMINDER_TYPES)[number];

// Text lengths count UTF-16 code units, as String.prototype.length does.
export const JOURNAL_TITLE_MAX_LENGTH = 200;
export const JOURNAL_BODY_MAX_LENGTH = 10_000;
export const PRAYER_REQUEST_NAME_MAX_LENGTH = 100;
export const PRAYER_REQUEST_NOTE_MAX_LENGTH = 1000;
export const APP_LABEL_MAX_LENGTH = 200;

export const WAIT_SECONDS_RANGE = { minimum: 0, maximum: 15 };
export const UNLOCK_WINDOW_MIN_RANGE = { minimum: 1, maximum: 60 };

const SECONDS_PER_DAY = 86_400;

export const waitSecondsSchema = createIntegerSchema(
  WAIT_SECONDS_RANGE.minimum,
  WAIT_SECONDS_RANGE.maximum,
);
export const unlockWindowMinSchema = createIntegerSchema(
  UNLOCK_WINDOW_MIN_RANGE.minimum,
  UNLOCK_WINDOW_MIN_RANGE.maximum,
);

/** The fields of each table, without `id` and the sync fields. */
export const contentEntries = {
  journalEntries: {
    kind: v.picklist(JOURNAL_KINDS),
    title: v.nullable(createTextSchema(1, JOURNAL_TITLE_MAX_LENGTH)),
    body: createTextSchema(1, JOURNAL_BODY_MAX_LENGTH),
    prayedSince: v.nullable(calendarDateSchema),
    answeredOn: v.nullable(calendarDateSchema),
    linkedThoughtId: v.nullable(idSchema),
    linkedLogId: v.nullable(idSchema),
    /** On the copy that preserves a conflicting text, the id of the original entry. */
    conflictOfId: v.nullable(idSchema),
    createdAt: timestampSchema,
  },
  prayerLogs: {
    sessionId: idSchema,
    /** Copied from the session, which may be withdrawn later. */
    focus: v.picklist(PRAYER_FOCUSES),
    startedAt: timestampSchema,
    completedSeconds: createIntegerSchema(0, SECONDS_PER_DAY),
    finished: v.boolean(),
  },
  prayerRequests: {
    name: createTextSchema(1, PRAYER_REQUEST_NAME_MAX_LENGTH),
    note: createTextSchema(0, PRAYER_REQUEST_NOTE_MAX_LENGTH),
    status: v.picklist(["active", "archived", "answered"]),
    lastPrayedAt: v.nullable(timestampSchema),
    createdAt: timestampSchema,
  },
  /** The row id is the thought id, so two devices that save one thought write one row. */
  savedThoughts: {
    type: thoughtSchema.entries.type,
    title: thoughtSchema.entries.title,
    savedAt: timestampSchema,
  },
  /** The row id is the result of `getReferenceId`. */
  savedVerses: {
    savedAt: timestampSchema,
  },
  reminders: {
    type: v.picklist(REMINDER_TYPES),
    time: timeOfDaySchema,
    days: weekdayMaskSchema,
    enabled: v.boolean(),
    createdAt: timestampSchema,
  },
  guardedApps: {
    installationId: idSchema,
    /** An encoded ApplicationToken on iOS, the package name on Android. */
    platformToken: createTextSchema(1, 4096),
    /** Empty on iOS, which does not reveal app names. */
    label: createTextSchema(0, APP_LABEL_MAX_LENGTH),
    waitSeconds: waitSecondsSchema,
    unlockWindowMin: unlockWindowMinSchema,
    enabled: v.boolean(),
    createdAt: timestampSchema,
  },
  gateSchedules: {
    /** The weekdays on which the schedule starts. It crosses midnight if endTime <= startTime. */
    days: weekdayMaskSchema,
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    enabled: v.boolean(),
    createdAt: timestampSchema,
  },
  /** The row id is the gate's `requestId`. A gate event is never edited or deleted. */
  gateEvents: {
    guardedAppId: idSchema,
    verseId: idSchema,
    shownAt: timestampSchema,
    outcome: v.picklist(GATE_OUTCOMES),
    waitedSeconds: createIntegerSchema(0, SECONDS_PER_DAY),
  },
};

export type TableName = keyof typeof contentEntries;

export const TABLE_NAMES = [
  "journalEntries",
  "prayerLogs",
  "prayerRequests",
  "savedThoughts",
  "savedVerses",
  "reminders",
  "guardedApps",
  "gateSchedules",
  "gateEvents",
] as const satisfies TableName[];

export const syncEntries = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
  /** Whether the row has a change that the server has not accepted. */
  dirty: v.boolean(),
  /** The server's version on which this row is based; 0 if the server has never seen it. */
  serverVersion: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
};

type InferFields<Entries extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Entries, undefined>
>;

export type SyncFields = InferFields<typeof syncEntries>;

export type ContentByTable = {
  [Table in TableName]: InferFields<(typeof contentEntries)[Table]>;
};
export type Row<Table extends TableName = TableName> = SyncFields & ContentByTable[Table];

export type JournalEntry = Row<"journalEntries">;
export type PrayerSessionLog = Row<"prayerLogs">;
export type PrayerRequest = Row<"prayerRequests">;
export type SavedThought = Row<"savedThoughts">;
export type Reminder = Row<"reminders">;
export type GuardedApp = Row<"guardedApps">;
export type GateSchedule = Row<"gateSchedules">;
export type GateEvent = Row<"gateEvents">;

/** A row as a device stores it. Unknown fields are invalid. */
export const rowSchemas: { [Table in TableName]: v.GenericSchema<Row<Table>> } = {
  journalEntries: v.strictObject({ ...syncEntries, ...contentEntries.journalEntries }),
  prayerLogs: v.strictObject({ ...syncEntries, ...contentEntries.prayerLogs }),
  prayerRequests: v.strictObject({ ...syncEntries, ...contentEntries.prayerRequests }),
  savedThoughts: v.strictObject({ ...syncEntries, ...contentEntries.savedThoughts }),
  savedVerses: v.strictObject({ ...syncEntries, ...contentEntries.savedVerses }),
  reminders: v.strictObject({ ...syncEntries, ...contentEntries.reminders }),
  guardedApps: v.strictObject({ ...syncEntries, ...contentEntries.guardedApps }),
  gateSchedules: v.strictObject({ ...syncEntries, ...contentEntries.gateSchedules }),
  gateEvents: v.strictObject({ ...syncEntries, ...contentEntries.gateEvents }),
};
