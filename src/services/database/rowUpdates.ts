import { type Row, rowSchemas, type TableName } from "contracts/rows";
import { assertValidValue } from "src/services/database/jsonStorage";
import type { RowChanges, RowLocator } from "src/services/database/TableStore";

export interface RowUpdatePlan<TableRow> extends RowChanges<TableRow> {
  /** The subset of `rows` that differs from storage. */
  changedRows: TableRow[];
}

/** Applies `getNextRow` to each input in order and validates the rows that it changes. */
export function planRowUpdates<Table extends TableName, Input extends RowLocator>(
  table: Table,
  storedRows: Row<Table>[],
  inputs: Input[],
  getNextRow: (storedRow: Row<Table> | undefined, input: Input) => Row<Table> | undefined,
): RowUpdatePlan<Row<Table>> {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const nextRowsById = new Map<string, Row<Table> | undefined>();
  for (const input of inputs) {
    const currentRows = nextRowsById.has(input.id) ? nextRowsById : storedRowsById;
    nextRowsById.set(input.id, getNextRow(currentRows.get(input.id), input));
  }

  const plan: RowUpdatePlan<Row<Table>> = { rows: [], changedRows: [], removedIds: [] };
  for (const [id, nextRow] of nextRowsById) {
    if (nextRow) {
      plan.rows.push(nextRow);
    } else if (storedRowsById.has(id)) {
      plan.removedIds.push(id);
    }
    if (nextRow && nextRow !== storedRowsById.get(id)) {
      assertValidValue(`${table} row ${id}`, rowSchemas[table], nextRow);
      plan.changedRows.push(nextRow);
    }
  }
  return plan;
}
