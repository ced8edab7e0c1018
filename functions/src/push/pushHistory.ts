import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import * as v from "valibot";

import { thoughtSchema } from "contracts/content";
import { idSchema, timestampSchema } from "contracts/fields";
import { getUserDocument } from "functions/src/documents";

export const thoughtSummarySchema = v.pick(thoughtSchema, ["id", "title"]);
type ThoughtSummary = v.InferOutput<typeof thoughtSummarySchema>;

/** Newest first. */
export type ThoughtSummariesById = ReadonlyMap<string, ThoughtSummary>;

/** The document `users/{uid}/pushHistory/thoughts`. */
const pushHistorySchema = v.optional(
  v.object({
    /** Least recently sent first. */
    sentThoughtIds: v.array(idSchema),
    lastDueAt: v.nullable(timestampSchema),
  }),
  { sentThoughtIds: [], lastDueAt: null },
);
type PushHistory = v.InferOutput<typeof pushHistorySchema>;

export function getPushHistoryDocument(uid: string): DocumentReference {
  return getUserDocument(uid).collection("pushHistory").doc("thoughts");
}

export async function readPushHistory(transaction: Transaction, uid: string): Promise<PushHistory> {
  const snapshot = await transaction.get(getPushHistoryDocument(uid));
  return v.parse(pushHistorySchema, snapshot.data());
}

interface ThoughtSelection {
  thought: ThoughtSummary;
  history: PushHistory;
}

function findUnsentId(library: ThoughtSummariesById, sentIds: string[]): string | undefined {
  const sentIdSet = new Set(sentIds);
  return [...library.keys()].find((id) => !sentIdSet.has(id));
}

/**
 * Selects the newest unsent thought of `library`, or else the least recently sent one. All of a
 * user's installations get the same thought for one `dueAt`. Returns null if `library` is empty.
 */
export function selectThought(
  library: ThoughtSummariesById,
  history: PushHistory,
  dueAt: number,
): ThoughtSelection | null {
  const sentIds = history.sentThoughtIds.filter((id) => library.has(id));
  const id =
    history.lastDueAt === dueAt && sentIds.length > 0
      ? sentIds.at(-1)
      : (findUnsentId(library, sentIds) ?? sentIds[0]);
  const thought = id === undefined ? undefined : library.get(id);
  if (!thought) {
    return null;
  }
  const sentThoughtIds = [...sentIds.filter((sentId) => sentId !== thought.id), thought.id];
  return { thought, history: { sentThoughtIds, lastDueAt: dueAt } };
}
