import * as v from "valibot";

import { compareStrings } from "contracts/compareStrings";
import {
  type LockedThought,
  lockedThoughtSchema,
  prayerSessionSchema,
  type Thought,
  THOUGHT_TYPES,
  thoughtSchema,
} from "contracts/content";
import { createIntegerSchema, idSchema } from "contracts/fields";

export const DEFAULT_THOUGHT_PAGE_SIZE = 20;
export const MAX_THOUGHT_PAGE_SIZE = 50;
export const PRAYER_SESSION_PAGE_SIZE = 50;

/** The sort key of a thought. A page starts after it, even if that thought was withdrawn. */
const thoughtCursorSchema = v.pick(thoughtSchema, ["publishedAt", "id"]);
export type ThoughtCursor = v.InferOutput<typeof thoughtCursorSchema>;

/** The order of `listThoughts`: descending `publishedAt`, then descending `id`. */
export function compareThoughts(first: ThoughtCursor, second: ThoughtCursor): number {
  if (first.publishedAt !== second.publishedAt) {
    return second.publishedAt - first.publishedAt;
  }
  return compareStrings(second.id, first.id);
}

export function lockThought({ id, type, title, publishedAt }: Thought): LockedThought {
  return { id, type, title, publishedAt };
}

/** Returns `thoughts` as a caller without premium receives them. */
export function lockPremiumThoughts(thoughts: readonly Thought[]): {
  thoughts: Thought[];
  lockedThoughts: LockedThought[];
} {
  return {
    thoughts: thoughts.filter(({ premium }) => !premium),
    lockedThoughts: thoughts
      .filter(({ premium }) => premium)
      .map((thought) => lockThought(thought)),
  };
}

export const listThoughtsRequestSchema = v.strictObject({
  /** Null for the first page. */
  cursor: v.nullable(thoughtCursorSchema),
  /** Null for all types. */
  type: v.nullable(v.picklist(THOUGHT_TYPES)),
  /** The limit on `thoughts` and `lockedThoughts` together. */
  pageSize: v.nullish(createIntegerSchema(1, MAX_THOUGHT_PAGE_SIZE)),
});

export const listThoughtsResponseSchema = v.object({
  thoughts: v.array(thoughtSchema),
  lockedThoughts: v.array(lockedThoughtSchema),
  /** Null on the last page. */
  nextCursor: v.nullable(thoughtCursorSchema),
});

export const getThoughtRequestSchema = v.strictObject({ id: idSchema });

export const getThoughtResponseSchema = v.variant("status", [
  v.object({ status: v.literal("available"), thought: thoughtSchema }),
  v.object({ status: v.literal("locked"), lockedThought: lockedThoughtSchema }),
  /** The id is unknown, withdrawn or not yet published. */
  v.object({ status: v.literal("not_found") }),
]);

const { id, title, focus, minutes } = prayerSessionSchema.entries;

/** The fields of a premium prayer session that a caller without premium receives. */
const lockedPrayerSessionSchema = v.strictObject({ id, title, focus, minutes });
export type LockedPrayerSession = v.InferOutput<typeof lockedPrayerSessionSchema>;

export const listPrayerSessionsRequestSchema = v.strictObject({
  /** Null for the first page. */
  cursor: v.nullable(idSchema),
});

export const listPrayerSessionsResponseSchema = v.object({
  sessions: v.array(prayerSessionSchema),
  lockedSessions: v.array(lockedPrayerSessionSchema),
  /** Null on the last page. */
  nextCursor: v.nullable(idSchema),
});
