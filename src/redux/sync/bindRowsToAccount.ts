import { type SyncFields, TABLE_NAMES, type TableName } from "contracts/rows";
import { MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { splitIntoBatches } from "src/domain/arrays";
import { isUnsyncedRow } from "src/domain/syncRules";
import type { AppThunk } from "src/redux/storeTypes";
import { createSyncDocument, SYNC_DOCUMENT, type SyncDocument } from "src/redux/sync/syncDocument";
import type { SyncSession } from "src/redux/sync/syncSession";
import type { Database } from "src/services/database/Database";
import type { RowLocator } from "src/services/database/TableStore";

/** Finds the rows of `table` that carry an account's state. */
async function findSyncedRows(database: Database, table: TableName): Promise<RowLocator[]> {
  const locators: RowLocator[] = [];
  await database.tables[table].readAll((rows: (SyncFields & RowLocator)[]) => {
    const syncedRows = rows.filter((row) => !isUnsyncedRow(row));
    locators.push(...syncedRows.map(({ id, shownAt }: RowLocator) => ({ id, shownAt })));
  });
  return locators;
}

async function hasSyncedRows(database: Database): Promise<boolean> {
  for (const table of TABLE_NAMES) {
    const locators = await findSyncedRows(database, table);
    if (locators.length > 0) {
      return true;
    }
  }
  return false;
}

/** Marks every row dirty at version 0. An interrupted reset is repeated by the next sync. */
async function resetRows(database: Database, session: SyncSession): Promise<SyncDocument> {
  for (const table of TABLE_NAMES) {
    const locators = await findSyncedRows(database, table);
    for (const batch of splitIntoBatches(locators, MAX_BATCH_ROW_COUNT)) {
      await session.updateRows(
        table,
        batch,
        (storedRow) => storedRow && { ...storedRow, dirty: true, serverVersion: 0 },
      );
    }
  }
  return session.patchDocument({ areRowsReset: true });
}

/**
 * Resolves with the sync document once this device's rows belong to the session's account, or with
 * null if they may belong to another account.
 */
export function bindRowsToAccount(session: SyncSession): AppThunk<Promise<SyncDocument | null>> {
  return async (_dispatch, _getState, { database }) => {
    const { status, value: document } = await database.documents.read(SYNC_DOCUMENT);
    if (document?.uid === session.uid) {
      return document.areRowsReset ? document : resetRows(database, session);
    }
    if (document?.uid === null) {
      await session.replaceDocument(createSyncDocument(session.uid));
      return resetRows(database, session);
    }
    if (status === "missing" && !(await hasSyncedRows(database))) {
      return session.replaceDocument({ ...createSyncDocument(session.uid), areRowsReset: true });
    }
    return null;
  };
}
