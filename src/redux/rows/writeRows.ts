import type { ContentByTable, TableName } from "contracts/rows";
import { getEditFields } from "src/domain/rowEdits";
import type { AppThunk } from "src/redux/storeTypes";

// Each thunk resolves after storage and the state have the change, and rejects if the write fails.

export type RowInput<Table extends TableName> = ContentByTable[Table] & { id: string };

/** Creates or replaces rows. A soft-deleted row with the same id is restored. */
export function saveRows<Table extends TableName>(
  table: Table,
  inputs: RowInput<Table>[],
): AppThunk {
  return (_dispatch, _getState, { clock, database }) =>
    database.tables[table].update(inputs, (storedRow, input) => ({
      ...input,
      ...getEditFields(storedRow, clock.now()),
      deleted: false,
    }));
}

/** Changes some fields of existing rows. Missing and soft-deleted rows are skipped. */
export function patchRows<Table extends TableName>(
  table: Table,
  ids: string[],
  changes: Partial<ContentByTable[Table]> | { deleted: true },
): AppThunk {
  return (_dispatch, _getState, { clock, database }) =>
    database.tables[table].update(
      ids.map((id) => ({ id })),
      (storedRow) =>
        storedRow?.deleted === false
          ? { ...storedRow, ...changes, ...getEditFields(storedRow, clock.now()) }
          : storedRow,
    );
}

/** Soft-deletes rows, so that the deletion can sync. */
export function deleteRows(table: TableName, ids: string[]): AppThunk {
  return patchRows(table, ids, { deleted: true });
}
