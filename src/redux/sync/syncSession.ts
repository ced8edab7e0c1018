import type { Row, TableName } from "contracts/rows";
import type { RootState } from "src/redux/rootReducer";
import { SYNC_DOCUMENT, type SyncDocument } from "src/redux/sync/syncDocument";
import { selectActiveSessionId } from "src/redux/sync/syncSlice";
import type { Database } from "src/services/database/Database";
import type { RowLocator } from "src/services/database/TableStore";

/**
 * One sync of one account. It writes only through these methods, which reject once a clear, a
 * sign-out or an account switch has cancelled it.
 */
export interface SyncSession {
  uid: string;
  isActive(): boolean;
  assertActive(): void;
  updateRows<Table extends TableName, Input extends RowLocator>(
    table: Table,
    inputs: Input[],
    getNextRow: (storedRow: Row<Table> | undefined, input: Input) => Row<Table> | undefined,
  ): Promise<void>;
  replaceDocument(document: SyncDocument): Promise<SyncDocument>;
  // These two also reject if the stored document is unreadable or belongs to another account.
  readDocument(): Promise<SyncDocument>;
  patchDocument(changes: Partial<SyncDocument>): Promise<SyncDocument>;
}

export function createSyncSession(
  sessionId: string,
  uid: string,
  database: Database,
  getState: () => RootState,
): SyncSession {
  const isActive = (): boolean => selectActiveSessionId(getState()) === sessionId;

  function assertActive(): void {
    if (!isActive()) {
      throw new Error(`Sync session ${sessionId} was cancelled`);
    }
  }

  function requireOwnDocument(document: SyncDocument | undefined): SyncDocument {
    assertActive();
    if (document?.uid !== uid) {
      throw new Error(`The sync document's uid changed during session ${sessionId}`);
    }
    return document;
  }

  // The checks run inside the storage task, because a clear may be ahead of it in the queue.
  return {
    uid,
    isActive,
    assertActive,
    updateRows: (table, inputs, getNextRow) =>
      database.tables[table].update(inputs, (storedRow, input) => {
        assertActive();
        return getNextRow(storedRow, input);
      }),
    replaceDocument: (document) =>
      database.documents.update(SYNC_DOCUMENT, () => {
        assertActive();
        return document;
      }),
    async readDocument() {
      const { value: document } = await database.documents.read(SYNC_DOCUMENT);
      return requireOwnDocument(document);
    },
    patchDocument: (changes) =>
      database.documents.update(SYNC_DOCUMENT, (document) => ({
        ...requireOwnDocument(document),
        ...changes,
      })),
  };
}
