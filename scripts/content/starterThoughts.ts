import type { LockedThought, Thought } from "contracts/content";
import { compareThoughts, lockPremiumThoughts } from "contracts/library";
import { type ContentEntry, getActiveItems } from "scripts/content/contentFiles";

interface StarterThoughts {
  thoughts: Thought[];
  lockedThoughts: LockedThought[];
}

/** Returns the result of `listThoughts` for a caller without premium at `now`, to be bundled. */
export function buildStarterThoughts(
  entries: readonly ContentEntry<Thought>[],
  now: number,
): StarterThoughts {
  const publishedThoughts = getActiveItems(entries)
    .filter(({ publishedAt }) => publishedAt <= now)
    .sort(compareThoughts);
  return lockPremiumThoughts(publishedThoughts);
}
