import { getReferenceId, type Translation, type Verse } from "contracts/content";
import generatedVerses from "src/generated/verses.json";

// JSON types `translation` as string; the content build guarantees the Verse shape.
const ALL_VERSES = generatedVerses as Verse[];

/** Returns the 366 verses of `translation`, ordered by `dayIndex`. */
export function listVerses(translation: Translation): Verse[] {
  return ALL_VERSES.filter((verse) => verse.translation === translation).sort(
    (first, second) => first.dayIndex - second.dayIndex,
  );
}

export function getDailyVerse(dayIndex: number, translation: Translation): Verse {
  const dailyVerse = ALL_VERSES.find(
    (verse) => verse.dayIndex === dayIndex && verse.translation === translation,
  );
  if (!dailyVerse) {
    throw new RangeError(`dayIndex must be an integer from 1 to 366, received ${dayIndex}`);
  }
  return dailyVerse;
}

/** Returns undefined for a `referenceId` that this release does not bundle. */
export function findVerse(referenceId: string, translation: Translation): Verse | undefined {
  const verseId = `${referenceId}.${translation}`;
  return ALL_VERSES.find((verse) => verse.id === verseId);
}

export function getSavedVerseId(verse: Verse): string {
  return getReferenceId(verse.reference);
}

export function formatCitation({ reference, translation }: Verse): string {
  return `${reference} · ${translation}`;
}
