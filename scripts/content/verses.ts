import { getReferenceId, TRANSLATIONS, type Verse } from "contracts/content";
import { getPassageText } from "scripts/content/scripture";

/** Returns one row per reference and translation. The first of `references` has dayIndex 1. */
export function buildVerses(references: readonly string[]): Verse[] {
  return references.flatMap((reference, index) =>
    TRANSLATIONS.map((translation) => ({
      id: `${getReferenceId(reference)}.${translation}`,
      reference,
      text: getPassageText(reference, translation),
      translation,
      dayIndex: index + 1,
    })),
  );
}
