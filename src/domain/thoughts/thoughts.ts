import type { LockedThought, Thought, ThoughtType } from "contracts/content";
import { compareThoughts, type ThoughtCursor } from "contracts/library";

const CACHED_THOUGHT_COUNT = 200;

/** A thought, or only its title if this device does not hold the body. */
export type ListedThought = Thought | LockedThought;

/** `remote`: the user may read it, or it is unknown, and the body must be fetched. */
export type ThoughtAvailability = "available" | "locked" | "remote" | "notFound";

/** Everything that the server lists of `type` after `startCursor`, through `endCursor`. */
export interface ThoughtRange {
  /** Null for all types. */
  type: ThoughtType | null;
  /** Null if the range starts at the newest thought. */
  startCursor: ThoughtCursor | null;
  /** Null if the range ends at the oldest thought. */
  endCursor: ThoughtCursor | null;
}

export function hasBody(thought: ListedThought | undefined): thought is Thought {
  return thought !== undefined && "body" in thought;
}

export function hasPremiumBody(thought: ListedThought): thought is Thought {
  return hasBody(thought) && thought.premium;
}

export function isInRange(
  thought: ListedThought,
  { type, startCursor, endCursor }: ThoughtRange,
): boolean {
  return (
    (type === null || thought.type === type) &&
    (startCursor === null || compareThoughts(thought, startCursor) > 0) &&
    (endCursor === null || compareThoughts(thought, endCursor) <= 0)
  );
}

/** Returns the newest `CACHED_THOUGHT_COUNT` of `sortedThoughts`, and every saved one. */
export function getThoughtsToCache(
  sortedThoughts: ListedThought[],
  savedIds: Set<string>,
): ListedThought[] {
  return sortedThoughts.filter(({ id }, index) => index < CACHED_THOUGHT_COUNT || savedIds.has(id));
}
