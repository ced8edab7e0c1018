import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import * as v from "valibot";

import { thoughtSchema } from "contracts/content";
import { idSchema, timestampSchema } from "contracts/fields";
import { getUserDocument } from "functions/src/documents";

export const thoughtSummarySchema = v.pick(thoughtSchema, ["id", "title"]);
export type ThoughtSummary = v.InferOutput<typeof thoughtSummarySchema>;

/** The document `users/{uid}/pushHistory/thoughts`. */
const pushHistorySchema = v.optional(
  v.object({
    /** Least recently sent first. */
    sentThoughtIds: v.array(idSchema),
    lastDueAt: v.nullable(timestampSchema),
  }),
  { sentThoughtIds: [], lastDueAt: null },
);
export type PushHistory = v.InferOutput<typeof pushHistorySchema>;

export function getPushHistoryDocument(uid: string): DocumentReference {
  return getUserDocument(uid).collection("pushHistory").doc("thoughts");
}

export async function readPushHistory(transaction: Transaction, uid: string): Promise<PushHistory> {
  const snapshot = await transaction.get(getPushHistoryDocument(uid));
  return v.parse(pushHistorySchema, snapshot.data());
}

export interface ThoughtSelection {
  thought: ThoughtSummary;
  history: PushHistory;
}

/**
 * Selects the newest unsent thought of `library`, or else the least recently sent one. All of a
 * user's installations get the same thought for one `dueAt`. Returns null if `library` is empty.
 */
export function selectThought(
  library: ReadonlyMap<string, ThoughtSummary>,
  history: PushHistory,
  dueAt: number,
): ThoughtSelection | null {
  const sentIds = history.sentThoughtIds.filter((id) => library.has(id));
  const sentIdSet = new Set(sentIds);
  const sharedId = history.lastDueAt === dueAt ? sentIds.at(-1) : undefined;
  const id = sharedId ?? [...library.keys()].find((key) => !sentIdSet.has(key)) ?? sentIds[0];
  const thought = id === undefined ? undefined : library.get(id);
  if (!thought) {
    return null;
  }
  const sentThoughtIds = [...sentIds.filter((sentId) => sentId !== thought.id), thought.id];
  return { thought, history: { sentThoughtIds, lastDueAt: dueAt } };
}
