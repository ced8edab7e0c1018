import { JOURNAL_BODY_MAX_LENGTH, JOURNAL_TITLE_MAX_LENGTH } from "contracts/rows";
import type { JournalValues } from "src/domain/journal/journalDrafts";
import { getLengthError } from "src/domain/lengthError";

export type JournalErrors = Record<"title" | "body" | "answeredOn", string | undefined>;

function getAnsweredOnError(values: JournalValues, today: string): string | undefined {
  if (values.kind !== "answered_prayer") {
    return undefined;
  }
  if (values.answeredOn > today) {
    return "This date can’t be in the future.";
  }
  return values.answeredOn < values.prayedSince
    ? "This date can’t be before you began praying."
    : undefined;
}

export function validateJournalValues(values: JournalValues, today: string): JournalErrors {
  return {
    title: getLengthError("The title", values.title.trim(), JOURNAL_TITLE_MAX_LENGTH),
    body:
      values.body.trim() === ""
        ? "Write a few words before saving."
        : getLengthError("This entry", values.body, JOURNAL_BODY_MAX_LENGTH),
    answeredOn: getAnsweredOnError(values, today),
  };
}
