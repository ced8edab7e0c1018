import * as v from "valibot";

import type { CallableRequest, CallableResponse } from "contracts/callables";
import { getRowKey, pushedRowSchema, type PushResult } from "contracts/sync";
import { describeIssue } from "functions/src/describeIssue";
import { mergeRow } from "functions/src/sync/mergeRow";
import type { PendingRecord, RowStore, RowTransaction } from "functions/src/sync/RowStore";

type RecordsByKey = Map<string, PendingRecord>;

async function readRecordsByKey(
  transaction: RowTransaction,
  keys: string[],
): Promise<RecordsByKey> {
  const records = await transaction.readRecords(keys);
  return new Map(records.map((record) => [getRowKey(record.table, record.id), record]));
}

/** Merges the request's rows into `store` in one transaction. `now` is the server time. */
export function pushRows(
  store: RowStore,
  { installationId, rows }: CallableRequest<"syncPush">,
  now: number,
): Promise<CallableResponse<"syncPush">> {
  const parseResults = rows.map((row) => v.safeParse(pushedRowSchema, row, { abortEarly: true }));
  const pushedKeys = parseResults.flatMap(({ success, output }) =>
    success ? [getRowKey(output.table, output.row.id)] : [],
  );

  return store.runTransaction(async (transaction) => {
    const lastServerUpdatedAt = await transaction.readLastServerUpdatedAt();
    const storedRecords = await readRecordsByKey(transaction, pushedKeys);
    const replacements: RecordsByKey = new Map();
    const conflictCopies: RecordsByKey = new Map();

    const results = parseResults.map(({ success, output, issues }): PushResult => {
      if (!success) {
        return { status: "invalid", reason: describeIssue(issues[0]) };
      }
      const key = getRowKey(output.table, output.row.id);
      const stored = replacements.get(key) ?? storedRecords.get(key);
      const { result, replacement, conflictCopy } = mergeRow(stored, output, {
        installationId,
        now,
      });
      if (replacement) {
        replacements.set(key, replacement);
      }
      if (conflictCopy) {
        conflictCopies.set(getRowKey(conflictCopy.table, conflictCopy.id), conflictCopy);
      }
      return result;
    });

    const storedCopies = await readRecordsByKey(transaction, [...conflictCopies.keys()]);
    const newCopies = [...conflictCopies]
      .filter(([key]) => !storedCopies.has(key) && !replacements.has(key))
      .map(([, conflictCopy]) => conflictCopy);

    const firstServerUpdatedAt = Math.max(now, lastServerUpdatedAt + 1);
    // Copies come first, so a device never pulls a replacement before the text that it displaced.
    const records = [...newCopies, ...replacements.values()].map((record, index) => ({
      ...record,
      serverUpdatedAt: firstServerUpdatedAt + index,
    }));
    if (records.length > 0) {
      transaction.writeRecords(records, firstServerUpdatedAt + records.length - 1);
    }
    return { results };
  });
}
