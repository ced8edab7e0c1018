import {
  PRAYER_REQUEST_NAME_MAX_LENGTH,
  PRAYER_REQUEST_NOTE_MAX_LENGTH,
  type PrayerRequest,
} from "contracts/rows";
import { getLengthError } from "src/domain/lengthError";

export type RequestDraft = Pick<PrayerRequest, "name" | "note">;

type RequestErrors = Partial<Record<keyof RequestDraft, string>>;

export function trimRequestDraft({ name, note }: RequestDraft): RequestDraft {
  return { name: name.trim(), note: note.trim() };
}

export function validateRequestDraft(draft: RequestDraft): RequestErrors {
  const { name, note } = trimRequestDraft(draft);
  return {
    name:
      name === ""
        ? "Add a name or a few words."
        : getLengthError("This", name, PRAYER_REQUEST_NAME_MAX_LENGTH),
    note: getLengthError("This", note, PRAYER_REQUEST_NOTE_MAX_LENGTH),
  };
}
