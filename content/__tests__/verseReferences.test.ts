import verseReferences from "content/verseReferences.json";
import { buildVerses } from "scripts/content/verses";

// These begin with "For" or "And" in at least one translation, but need no preceding verse.
const SELF_CONTAINED_REFERENCES = new Set(["Isaiah 9:6", "Luke 2:11", "John 1:14", "John 3:16"]);

const verses = buildVerses(verseReferences);

function getMatchingIds(pattern, rows = verses) {
  return rows.filter(({ text }) => pattern.test(text)).map(({ id }) => id);
}

function getBook(reference) {
  return reference.replace(/ \d+:.+/, "");
}

describe("the daily verses", () => {
  it("have a distinct id for each of 366 days in both translations", () => {
    expect(verses).toHaveLength(732);
    expect(new Set(verses.map(({ id }) => id)).size).toBe(732);
  });

  it("have distinct texts within a translation", () => {
    expect(new Set(verses.map(({ translation, text }) => translation + text)).size).toBe(732);
  });

  it("have at most 280 characters", () => {
    expect(getMatchingIds(/^.{281}/)).toEqual([]);
  });

  it("include at least 120 references of at most 130 characters in both translations", () => {
    const longVerses = verses.filter(({ text }) => text.length > 130);
    const longReferenceCount = new Set(longVerses.map(({ reference }) => reference)).size;

    expect(verseReferences.length - longReferenceCount).toBeGreaterThanOrEqual(120);
  });

  it("start with a capital letter", () => {
    expect(getMatchingIds(/^(?![“‘]*[A-Z])/)).toEqual([]);
  });

  it("end at the end of a sentence", () => {
    expect(getMatchingIds(/(?<![.!?][”’]*)$/)).toEqual([]);
  });

  it("do not start with a connective that depends on a preceding verse", () => {
    const rows = verses.filter(({ reference }) => !SELF_CONTAINED_REFERENCES.has(reference));
    const pattern = /^[“‘]*(Again|Also|And|Because|But|For|Neither|So|Then|[TW]herefore|Yet)\b/;

    expect(getMatchingIds(pattern, rows)).toEqual([]);
  });

  it("contain no markup or repeated whitespace", () => {
    expect(getMatchingIds(/[^A-Za-z ,.:;!?()“”‘’—-]| {2}/)).toEqual([]);
  });

  it("contain no superscription, musical direction or acrostic heading", () => {
    const pattern = /Selah|A Psalm|chief (Musician|singer)|music director|^[A-Z]{2,}\./;

    expect(getMatchingIds(pattern)).toEqual([]);
  });

  it("contain 'a new thing' on day 1", () => {
    expect(verses[0].text).toContain("a new thing");
  });

  it("have the nativity passages on days 358 to 360", () => {
    expect(verseReferences.slice(357, 360)).toEqual(["Matthew 1:23", "Luke 2:11", "Luke 2:14"]);
  });

  it("come from at least 6 books in any 14 consecutive days", () => {
    const books = verseReferences.map((reference) => getBook(reference));
    const bookCounts = books
      .slice(13)
      .map((_, index) => new Set(books.slice(index, index + 14)).size);

    expect(Math.min(...bookCounts)).toBeGreaterThanOrEqual(6);
  });
});
