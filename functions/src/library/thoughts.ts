import {
  type CollectionReference,
  FieldPath,
  getFirestore,
  type Query,
} from "firebase-admin/firestore";

import type { LockedThought, Thought } from "contracts/content";

export function getThoughtCollection(): CollectionReference {
  return getFirestore().collection("thoughts");
}

/** Ordered as `compareThoughts` orders. */
export function queryPublishedThoughts(now: number): Query {
  return getThoughtCollection()
    .where("publishedAt", "<=", now)
    .orderBy("publishedAt", "desc")
    .orderBy(FieldPath.documentId(), "desc");
}

export function lockThought({ id, type, title, publishedAt }: Thought): LockedThought {
  return { id, type, title, publishedAt };
}
