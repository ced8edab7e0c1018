import type { CallableRequest, CallableResponse } from "contracts/callables";
import { MAX_BATCH_ROW_COUNT, takeBatch } from "contracts/sync";
import { type RowStore, toServerRow } from "functions/src/sync/RowStore";

/** Returns one page of the rows that were written after `lastPulledAt`. */
export async function pullRows(
  store: RowStore,
  { lastPulledAt }: CallableRequest<"syncPull">,
): Promise<CallableResponse<"syncPull">> {
  // The extra record shows whether another page follows.
  const records = await store.readRecordsAfter(lastPulledAt ?? 0, MAX_BATCH_ROW_COUNT + 1);
  const rows = takeBatch(records.map((record) => toServerRow(record)));
  return {
    rows,
    lastPulledAt: records[rows.length - 1]?.serverUpdatedAt ?? lastPulledAt,
    hasMore: rows.length < records.length,
  };
}
