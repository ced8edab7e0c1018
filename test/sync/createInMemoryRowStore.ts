import { getRowKey } from "contracts/sync";
import { purgeRecord } from "functions/src/sync/RowStore";

/** A RowStore for one user, to pass to `pushRows` and `pullRows`. */
export function createInMemoryRowStore() {
  const recordsByKey = new Map();
  let lastServerUpdatedAt = 0;
  let lastTransaction = Promise.resolve();

  const transaction = {
    readLastServerUpdatedAt: async () => lastServerUpdatedAt,
    readRecords: async (keys) => keys.flatMap((key) => recordsByKey.get(key) ?? []),
    writeRecords(records, serverUpdatedAt) {
      for (const record of records) {
        recordsByKey.set(getRowKey(record.table, record.id), record);
      }
      lastServerUpdatedAt = serverUpdatedAt;
    },
  };

  function getRecords() {
    return [...recordsByKey.values()].sort(
      (first, second) => first.serverUpdatedAt - second.serverUpdatedAt,
    );
  }

  return {
    getRecords,
    runTransaction(runOperations) {
      const result = lastTransaction.then(() => runOperations(transaction));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
    readRecordsAfter: async (serverUpdatedAt, limit) =>
      getRecords()
        .filter((record) => record.serverUpdatedAt > serverUpdatedAt)
        .slice(0, limit),
    purgeDeletedRows(now) {
      for (const [key, record] of recordsByKey) {
        if (record.purgeAt !== null && record.purgeAt <= now) {
          recordsByKey.set(key, purgeRecord(record));
        }
      }
    },
  };
}
