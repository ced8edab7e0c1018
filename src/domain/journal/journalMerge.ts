import { v5 as createNameBasedUuid } from "uuid";

import type { JournalEntry } from "contracts/rows";
import {
  hasSameKindAndDates,
  hasSameText,
  type JournalDraft,
} from "src/domain/journal/journalDrafts";
import { getEditFields } from "src/domain/rowEdits";

const CONFLICT_COPY_NAMESPACE = "6f0d1c52-8a43-4b7e-9d35-2c91e7a4b608";

/** Whether saving `draft` replaces a text in `storedEntry` that the editor never showed. */
export function hasTextConflict(
  { baseValues, values }: JournalDraft,
  storedEntry: JournalEntry | undefined,
): boolean {
  return (
    storedEntry?.deleted === false &&
    !hasSameText(values, baseValues) &&
    !hasSameText(storedEntry, baseValues) &&
    !hasSameText(storedEntry, values)
  );
}

/** The id derives from the text, so a repeated save or import finds the copy and adds no other. */
export function createConflictCopy<Entry extends Pick<JournalEntry, "id" | "title" | "body">>(
  entry: Entry,
): Entry & { conflictOfId: string } {
  const name = JSON.stringify([entry.id, entry.title, entry.body]);
  return {
    ...entry,
    id: createNameBasedUuid(name, CONFLICT_COPY_NAMESPACE),
    conflictOfId: entry.id,
  };
}

/**
 * Returns the row that saving `draft` writes. The text, and the kind with its dates, each keep their
 * stored value unless the draft changed them. A deleted entry is restored from the draft.
 */
export function mergeDraft(
  draft: JournalDraft,
  storedEntry: JournalEntry | undefined,
  now: number,
): JournalEntry {
  const { id, baseValues, values, linkedThoughtId, linkedLogId, createdAt } = draft;
  const isAnswered = values.kind === "answered_prayer";
  const text = { title: values.title.trim() || null, body: values.body };
  const kindAndDates = {
    kind: values.kind,
    prayedSince: isAnswered ? values.prayedSince : null,
    answeredOn: isAnswered ? values.answeredOn : null,
  };
  const syncFields = { id, deleted: false, ...getEditFields(storedEntry, now) };

  if (storedEntry?.deleted !== false) {
    const origin = { linkedThoughtId, linkedLogId, conflictOfId: null, createdAt };
    return { ...origin, ...text, ...kindAndDates, ...syncFields };
  }
  return {
    ...storedEntry,
    ...(hasSameText(values, baseValues) ? {} : text),
    ...(hasSameKindAndDates(values, baseValues) ? {} : kindAndDates),
    ...syncFields,
  };
}
