import type { Row, TableName } from "contracts/rows";
import type { EnqueueTask } from "src/services/concurrency/taskQueue";
import type { JsonStorage } from "src/services/database/jsonStorage";

/** Identifies a stored row. A gate event also needs `shownAt`, which determines its key. */
export interface RowLocator {
  id: string;
  shownAt?: number;
}

export interface RowChanges<TableRow> {
  rows: TableRow[];
  removedIds: string[];
}

export interface TableStore<TableRow> {
  /** Passes every valid row, soft-deleted ones included, to `onBatch` in batches of bounded size. */
  readAll(onBatch: (rows: TableRow[]) => void): Promise<void>;
  /**
   * Reads, transforms and writes the row of each input with no other storage task in between.
   * `getNextRow` returns the row to store, `storedRow` to keep it, or undefined for no row.
   * For a repeated id, `storedRow` is the result of its previous input.
   */
  update<Input extends RowLocator>(
    inputs: Input[],
    getNextRow: (storedRow: TableRow | undefined, input: Input) => TableRow | undefined,
  ): Promise<void>;
}

export interface DatabaseObserver {
  /** Called after a write has resolved, and before the next storage task starts. */
  onRowsChanged: <Table extends TableName>(table: Table, changes: RowChanges<Row<Table>>) => void;
  onInvalidValue: (key: string) => void;
}

export interface StoreContext {
  jsonStorage: JsonStorage;
  enqueueTask: EnqueueTask;
  observer: DatabaseObserver;
}
