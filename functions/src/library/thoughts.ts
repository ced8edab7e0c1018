import {
  type CollectionReference,
  FieldPath,
  getFirestore,
  type Query,
} from "firebase-admin/firestore";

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
