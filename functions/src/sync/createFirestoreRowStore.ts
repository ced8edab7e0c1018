import * as v from "valibot";

import { timestampSchema } from "contracts/fields";
import { getRowKey } from "contracts/sync";
import { hasDeletionStarted } from "functions/src/account/deletionMarkers";
import {
  createAccountDeletedError,
  runUserTransaction,
} from "functions/src/account/runUserTransaction";
import { getUserDocument } from "functions/src/documents";
import { rowConverter } from "functions/src/sync/rowConverter";
import type { RowStore } from "functions/src/sync/RowStore";

export const ROW_COLLECTION_ID = "rows";

export function createFirestoreRowStore(uid: string): RowStore {
  const userDocument = getUserDocument(uid);
  const rowCollection = userDocument.collection(ROW_COLLECTION_ID).withConverter(rowConverter);

  return {
    runTransaction: (runOperations) =>
      runUserTransaction(uid, (transaction) =>
        runOperations({
          async readLastServerUpdatedAt() {
            const user = await transaction.get(userDocument);
            return v.parse(v.optional(timestampSchema, 0), user.get("lastServerUpdatedAt"));
          },
          async readRecords(keys) {
            // getAll requires at least one document.
            if (keys.length === 0) {
              return [];
            }
            const documents = keys.map((key) => rowCollection.doc(key));
            const snapshots = await transaction.getAll(...documents);
            return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
          },
          writeRecords(records, lastServerUpdatedAt) {
            for (const record of records) {
              transaction.set(rowCollection.doc(getRowKey(record.table, record.id)), record);
            }
            transaction.set(userDocument, { lastServerUpdatedAt }, { merge: true });
          },
        }),
      ),

    async readRecordsAfter(serverUpdatedAt, limit) {
      if (await hasDeletionStarted(uid)) {
        throw createAccountDeletedError();
      }
      const snapshots = await rowCollection
        .where("serverUpdatedAt", ">", serverUpdatedAt)
        .orderBy("serverUpdatedAt")
        .limit(limit)
        .get();
      return snapshots.docs.map((snapshot) => snapshot.data());
    },
  };
}
