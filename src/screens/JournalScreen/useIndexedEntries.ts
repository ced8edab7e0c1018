import { useEffect, useState } from "react";

import type { JournalEntry } from "contracts/rows";
import { indexNextBatch } from "src/domain/journal/journalSearch";

/**
 * Indexes `entries` for search ahead of the first keystroke, yielding the thread between batches.
 * Returns the latest list that is completely indexed, or null until there is one.
 */
export function useIndexedEntries(entries: JournalEntry[]): JournalEntry[] | null {
  const [indexedEntries, setIndexedEntries] = useState<JournalEntry[] | null>(null);

  useEffect(() => {
    let timeoutId = setTimeout(function continueIndexing() {
      if (indexNextBatch(entries)) {
        timeoutId = setTimeout(continueIndexing, 0);
      } else {
        setIndexedEntries(entries);
      }
    }, 0);
    return () => clearTimeout(timeoutId);
  }, [entries]);

  return indexedEntries;
}
