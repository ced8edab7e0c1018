import * as v from "valibot";

import { calendarDateSchema, createTextSchema, idSchema } from "contracts/fields";
import { contentEntries, JOURNAL_KINDS, type JournalEntry } from "contracts/rows";
import { getLocalDate } from "contracts/timeZones";

/** A draft may exceed an entry's limits, but must stay below Android's 2 MB per stored value. */
const DRAFT_TEXT_MAX_LENGTH = 200_000;

const journalValuesSchema = v.object({
  kind: v.picklist(JOURNAL_KINDS),
  title: createTextSchema(0, DRAFT_TEXT_MAX_LENGTH),
  body: createTextSchema(0, DRAFT_TEXT_MAX_LENGTH),
  /** The dates are saved only if `kind` is `answered_prayer`. */
  prayedSince: calendarDateSchema,
  answeredOn: calendarDateSchema,
});

const { createdAt, linkedLogId, linkedThoughtId } = contentEntries.journalEntries;

export const journalDraftSchema = v.object({
  /** The id of the entry that saving creates or changes, so an entry has at most one draft. */
  id: idSchema,
  isNew: v.boolean(),
  /** The values that the editor showed before the first change. */
  baseValues: journalValuesSchema,
  values: journalValuesSchema,
  answeredRequestId: v.nullable(idSchema),
  linkedThoughtId,
  linkedLogId,
  createdAt,
});

export type JournalValues = v.InferOutput<typeof journalValuesSchema>;
export type JournalDraft = v.InferOutput<typeof journalDraftSchema>;

/** The initial values of a new journal entry. */
export type JournalPrefill = Partial<
  Pick<JournalEntry, "kind" | "title" | "body" | "prayedSince" | "linkedThoughtId" | "linkedLogId">
>;

type DraftSource = Pick<JournalEntry, "id" | "createdAt"> &
  Partial<Pick<JournalEntry, "answeredOn">> &
  JournalPrefill;

function createDraft(source: DraftSource, timeZone: string): Omit<JournalDraft, "isNew"> {
  const answeredOn = source.answeredOn ?? getLocalDate(source.createdAt, timeZone);
  const values = {
    kind: source.kind ?? "reflection",
    title: source.title ?? "",
    body: source.body ?? "",
    prayedSince: source.prayedSince ?? answeredOn,
    answeredOn,
  };
  return {
    id: source.id,
    baseValues: values,
    values,
    answeredRequestId: null,
    linkedThoughtId: source.linkedThoughtId ?? null,
    linkedLogId: source.linkedLogId ?? null,
    createdAt: source.createdAt,
  };
}

export function createNewEntryDraft(source: DraftSource, timeZone: string): JournalDraft {
  return { ...createDraft(source, timeZone), isNew: true };
}

export function createEditDraft(entry: JournalEntry, timeZone: string): JournalDraft {
  return { ...createDraft(entry, timeZone), isNew: false };
}

type JournalText = Pick<JournalEntry, "title" | "body">;

export function hasSameText(first: JournalText, second: JournalText): boolean {
  return first.body === second.body && (first.title ?? "").trim() === (second.title ?? "").trim();
}

/** Rebases a draft whose text is already saved, so that this text does not count as a conflict. */
export function resumeDraft(
  draft: JournalDraft,
  entry: JournalEntry | undefined,
  timeZone: string,
): JournalDraft {
  return entry && hasSameText(entry, draft.values)
    ? { ...draft, isNew: false, baseValues: createEditDraft(entry, timeZone).baseValues }
    : draft;
}

export function hasSameKindAndDates(first: JournalValues, second: JournalValues): boolean {
  return (
    first.kind === second.kind &&
    (first.kind !== "answered_prayer" ||
      (first.prayedSince === second.prayedSince && first.answeredOn === second.answeredOn))
  );
}

/** Choosing a kind for a new entry that has no text yet does not count as a change. */
export function hasChanges({ isNew, baseValues, values }: JournalDraft): boolean {
  if (isNew && values.body === "" && values.title === "") {
    return false;
  }
  return !hasSameText(values, baseValues) || !hasSameKindAndDates(values, baseValues);
}
