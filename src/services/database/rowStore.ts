import { type Row, rowSchemas, type TableName } from "contracts/rows";
import { splitIntoBatches } from "src/domain/arrays";
import { createKeyIndex } from "src/services/database/keyIndex";
import { planRowUpdates } from "src/services/database/rowUpdates";
import { getRowIndexKey, getRowKeyPrefix } from "src/services/database/storageKeys";
import type { StoreContext, TableStore } from "src/services/database/TableStore";

/** The tables that the Gate needs. Each has an index, so that the launch scans no keys. */
export const LAUNCH_TABLES: TableName[] = ["guardedApps", "gateSchedules", "prayerRequests"];

/** Bounds the time for which parsing one batch blocks the JavaScript thread. */
const ROWS_PER_BATCH = 200;

/** Stores each row of `table` under its own key. */
export function createRowStore<Table extends TableName>(
  table: Table,
  { jsonStorage, enqueueTask, observer }: StoreContext,
): TableStore<Row<Table>> {
  const keyPrefix = getRowKeyPrefix(table);
  const idIndex = LAUNCH_TABLES.includes(table)
    ? createKeyIndex(jsonStorage, getRowIndexKey(table), keyPrefix)
    : null;

  async function readRows(ids: string[]): Promise<Row<Table>[]> {
    const keys = ids.map((id) => keyPrefix + id);
    const storedValues = await jsonStorage.readValues(keys, rowSchemas[table]);
    return storedValues.flatMap(({ value }) => (value ? [value] : []));
  }

  /** multiSet is not atomic on iOS, and an unreported write would let the user edit a stale row. */
  async function reportPartialWrite(
    previousRows: Row<Table>[],
    changedRows: Row<Table>[],
  ): Promise<void> {
    const previousTexts = new Set(previousRows.map((row) => JSON.stringify(row)));
    const currentRows = await readRows(changedRows.map(({ id }) => id));
    const rows = currentRows.filter((row) => !previousTexts.has(JSON.stringify(row)));
    if (rows.length > 0) {
      observer.onRowsChanged(table, { rows, removedIds: [] });
    }
  }

  return {
    async readAll(onBatch) {
      const ids = await enqueueTask(
        () => idIndex?.read() ?? jsonStorage.listKeySuffixes(keyPrefix),
      );
      for (const batchIds of splitIntoBatches(ids, ROWS_PER_BATCH)) {
        await enqueueTask(async () => onBatch(await readRows(batchIds)));
      }
    },

    update: (inputs, getNextRow) =>
      enqueueTask(async () => {
        const storedRows = await readRows(inputs.map(({ id }) => id));
        const { rows, changedRows, removedIds } = planRowUpdates(
          table,
          storedRows,
          inputs,
          getNextRow,
        );
        await idIndex?.add(changedRows.map(({ id }) => id));
        try {
          await jsonStorage.writeValues(changedRows.map((row) => [keyPrefix + row.id, row]));
        } catch (error) {
          await reportPartialWrite(storedRows, changedRows);
          throw error;
        }
        await jsonStorage.removeValues(removedIds.map((id) => keyPrefix + id));
        // Unchanged rows are reported too: an earlier write may have stored them and then rejected.
        observer.onRowsChanged(table, { rows, removedIds });
        await idIndex?.remove(removedIds);
      }),
  };
}
