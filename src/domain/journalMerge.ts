import type { JournalEntry } from "contracts/rows";
import { hasSameKindAndDates, hasSameText, type JournalDraft } from "src/domain/journalDrafts";
import { getEditFields } from "src/domain/rowEdits";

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

export function createConflictCopy(entry: JournalEntry, id: string, now: number): JournalEntry {
  return { ...entry, id, conflictOfId: entry.id, ...getEditFields(undefined, now) };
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
