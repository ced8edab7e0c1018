const OPENING_MARK_BY_CLOSING_MARK = new Map([
  ["”", "“"],
  ["’", "‘"],
]);

// U+2019 is both the apostrophe and the closing single quotation mark. It is an apostrophe inside
// a word (don’t) and in a possessive that precedes another word (eagles’ wings, conscience’ sake).
// The quoted word ‘Yes’ is the only text in the WEB that has this form and is not a possessive.
const APOSTROPHE_PATTERN = /(?<=\w)’(?=\w)|(?<=s|conscience)(?<!‘Yes)’(?= \w)/g;
const QUOTATION_MARK_PATTERN = /[“”‘’]/g;

function findUnmatchedIndexes(text: string): Set<number> {
  const unmatchedIndexes = new Set<number>();
  const openingIndexes: number[] = [];
  const maskedText = text.replaceAll(APOSTROPHE_PATTERN, "'");

  for (const { 0: mark, index } of maskedText.matchAll(QUOTATION_MARK_PATTERN)) {
    const openingMark = OPENING_MARK_BY_CLOSING_MARK.get(mark);
    const openingIndex = openingIndexes.at(-1);
    if (openingMark === undefined) {
      openingIndexes.push(index);
    } else if (openingIndex !== undefined && text[openingIndex] === openingMark) {
      openingIndexes.pop();
    } else {
      unmatchedIndexes.add(index);
    }
  }
  return new Set([...unmatchedIndexes, ...openingIndexes]);
}

/** Removes each quotation mark whose counterpart is outside `text`. Apostrophes are kept. */
export function removeUnmatchedQuotationMarks(text: string): string {
  const unmatchedIndexes = findUnmatchedIndexes(text);
  return text.replaceAll(QUOTATION_MARK_PATTERN, (mark, index: number) =>
    unmatchedIndexes.has(index) ? "" : mark,
  );
}

/** Removes a pair of quotation marks that encloses all of `text`. */
export function removeEnclosingQuotationMarks(text: string): string {
  return text.replace(/^“([^“”]*)”$/, "$1").replace(/^‘([^‘]*)’$/, "$1");
}
