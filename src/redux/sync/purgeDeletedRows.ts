import type { SyncFields } from "contracts/rows";
import { MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { splitIntoBatches } from "src/domain/arrays";
import { isExpiredDeletion } from "src/domain/syncRules";
import { IN_MEMORY_TABLES, rowSlices } from "src/redux/rows/rowSlices";
import type { AppThunk } from "src/redux/storeTypes";
import { SYNC_DOCUMENT } from "src/redux/sync/syncDocument";

/** Removes the rows that were deleted 30 days ago, unless an account still awaits the deletion. */
export function purgeDeletedRows(): AppThunk {
  return async (_dispatch, getState, { clock, database }) => {
    const { status, value: document } = await database.documents.read(SYNC_DOCUMENT);
    const hasNoAccount = status === "missing" || document?.uid === null;
    const now = clock.now();
    const isPurgeable = (row: SyncFields): boolean =>
      isExpiredDeletion(row, now) && (hasNoAccount || !row.dirty);

    for (const table of IN_MEMORY_TABLES) {
      const rows: SyncFields[] = rowSlices[table].selectAllIncludingDeleted(getState());
      const purgeableRows = rows.filter((row) => isPurgeable(row));
      for (const batch of splitIntoBatches(purgeableRows, MAX_BATCH_ROW_COUNT)) {
        await database.tables[table].update(batch, <TableRow extends SyncFields>(row?: TableRow) =>
          row && isPurgeable(row) ? undefined : row,
        );
      }
    }
  };
}
