import { getFirestore } from "firebase-admin/firestore";

import { ROW_COLLECTION_ID } from "functions/src/sync/createFirestoreRowStore";
import { rowConverter } from "functions/src/sync/rowConverter";
import { purgeRecord } from "functions/src/sync/RowStore";

const PAGE_SIZE = 200;

/** Removes the content of every user's rows whose `purgeAt` has passed. */
export async function purgeDeletedRows(now: number): Promise<void> {
  const firestore = getFirestore();
  const query = firestore
    .collectionGroup(ROW_COLLECTION_ID)
    .withConverter(rowConverter)
    .where("purgeAt", "<=", now)
    .limit(PAGE_SIZE);

  let purgedCount: number;
  do {
    // The transaction excludes a row that is concurrently restored or deleted with its account.
    purgedCount = await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.get(query);
      for (const snapshot of snapshots.docs) {
        transaction.set(snapshot.ref, purgeRecord(snapshot.data()));
      }
      return snapshots.size;
    });
  } while (purgedCount === PAGE_SIZE);
}
