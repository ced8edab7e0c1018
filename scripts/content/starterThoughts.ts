import type { LockedThought, Thought } from "contracts/content";
import { compareThoughts, lockThought } from "contracts/library";
import { type ContentEntry, getActiveItems } from "scripts/content/contentFiles";

interface StarterThoughts {
  thoughts: Thought[];
  lockedThoughts: LockedThought[];
}

/** Returns what `listThoughts` gives a caller without premium at `now`, for the app's bundle. */
export function buildStarterThoughts(
  entries: readonly ContentEntry<Thought>[],
  now: number,
): StarterThoughts {
  const publishedThoughts = getActiveItems(entries)
    .filter(({ publishedAt }) => publishedAt <= now)
    .sort(compareThoughts);
  return {
    thoughts: publishedThoughts.filter(({ premium }) => !premium),
    lockedThoughts: publishedThoughts
      .filter(({ premium }) => premium)
      .map((thought) => lockThought(thought)),
  };
}
