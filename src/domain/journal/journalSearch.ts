import type { JournalEntry } from "contracts/rows";
import { normalizeSearchText } from "src/domain/searchText";

/** Bounds the time for which indexing one batch blocks the JavaScript thread. */
const CHARACTERS_PER_BATCH = 100_000;
const ENTRIES_PER_BATCH = 500;

const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 24;

/** Rows are immutable, so an edit is a cache miss and the replaced text is garbage-collected. */
const searchTextsByEntry = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTextsByEntry.get(entry);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${entry.title ?? ""}\n${entry.body}`);
    searchTextsByEntry.set(entry, searchText);
  }
  return searchText;
}

/** Indexes one batch of the entries that are not indexed yet. Returns whether any remain. */
export function indexNextBatch(entries: JournalEntry[]): boolean {
  let characterCount = 0;
  let entryCount = 0;
  for (const entry of entries) {
    if (!searchTextsByEntry.has(entry)) {
      if (characterCount >= CHARACTERS_PER_BATCH || entryCount >= ENTRIES_PER_BATCH) {
        return true;
      }
      characterCount += getSearchText(entry).length;
      entryCount += 1;
    }
  }
  return false;
}

/** Apostrophes separate terms, so that "God's" finds "God’s" whichever the keyboard typed. */
export function getSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(query).split(/[\s"'‘’“”]+/);
  return [...new Set(terms)].filter((term) => term !== "");
}

/** Returns the entries whose title or body contains every term. Call `indexNextBatch` first. */
export function searchEntries(entries: JournalEntry[], terms: string[]): JournalEntry[] {
  let matches = entries;
  for (const term of terms) {
    matches = matches.filter((entry) => getSearchText(entry).includes(term));
  }
  return matches;
}

/** Returns the approximate index of `term` in `body`, or 0 if it does not occur. */
function findTermIndex(body: string, term: string): number {
  const searchText = normalizeSearchText(body);
  // Normalization splits each Hangul syllable into two or three code units; NFC joins them again.
  return searchText.slice(0, Math.max(searchText.indexOf(term), 0)).normalize("NFC").length;
}

/** Returns a short part of `body` on one line, starting just before `term` if it occurs. */
export function getEntryExcerpt(body: string, term?: string): string {
  const matchIndex = term === undefined ? 0 : findTermIndex(body, term);
  const contextIndex = matchIndex - EXCERPT_CONTEXT_LENGTH;
  const startIndex =
    contextIndex > EXCERPT_CONTEXT_LENGTH
      ? Math.max(body.lastIndexOf(" ", contextIndex), contextIndex - EXCERPT_CONTEXT_LENGTH)
      : 0;
  const excerpt = body
    .slice(startIndex)
    .trimStart()
    .slice(0, EXCERPT_LENGTH)
    // Slicing can split a surrogate pair at either end.
    .replaceAll(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, "")
    .replaceAll(/\s+/g, " ");
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
