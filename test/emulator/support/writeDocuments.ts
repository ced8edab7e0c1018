import { getFirestore } from "firebase-admin/firestore";

/** Stores each item under its `id`. */
export async function writeDocuments(collectionId, items) {
  const batch = getFirestore().batch();
  for (const item of items) {
    batch.set(getFirestore().collection(collectionId).doc(item.id), item);
  }
  await batch.commit();
}
