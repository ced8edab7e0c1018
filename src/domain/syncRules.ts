import type { ContentByTable, Row, SyncFields, TableName } from "contracts/rows";
import { DELETED_ROW_RETENTION_MS } from "contracts/sync";
import { MINUTE_MS } from "contracts/timeZones";

const POLL_INTERVAL_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** The row schemas require a non-empty `body` and `name`. */
const REDACTED_FIELDS: { [Table in TableName]?: Partial<ContentByTable[Table]> } = {
  journalEntries: { title: null, body: "-" },
  prayerRequests: { name: "-", note: "" },
};

/** Returns the time until the next sync after `failureCount` consecutive failures. */
export function getNextSyncDelayMs(failureCount: number): number {
  return Math.min(POLL_INTERVAL_MS * 2 ** Math.max(failureCount - 1, 0), MAX_RETRY_DELAY_MS);
}

/** Whether `row` has no state from any account: it is dirty at version 0. */
export function isUnsyncedRow({ dirty, serverVersion }: SyncFields): boolean {
  return dirty && serverVersion === 0;
}

/** Returns the row to push: a text that was deleted before the account received it is omitted. */
export function redactUnsyncedDeletion<Table extends TableName>(
  table: Table,
  row: Row<Table>,
): Row<Table> {
  return row.deleted && isUnsyncedRow(row) ? { ...row, ...REDACTED_FIELDS[table] } : row;
}

export function isExpiredDeletion({ deleted, updatedAt }: SyncFields, now: number): boolean {
  return deleted && now - updatedAt >= DELETED_ROW_RETENTION_MS;
}

// Each function below returns the row to store, or undefined for no row. `pushedRow` is the row as
// it was sent; an edit since then has given `storedRow` a greater `updatedAt`.

export function applyAcceptedPush<TableRow extends SyncFields>(
  storedRow: TableRow | undefined,
  pushedRow: SyncFields,
  { serverVersion, updatedAt }: Pick<SyncFields, "serverVersion" | "updatedAt">,
): TableRow | undefined {
  if (storedRow?.updatedAt === pushedRow.updatedAt) {
    return { ...storedRow, serverVersion, updatedAt, dirty: false };
  }
  return storedRow && { ...storedRow, serverVersion };
}

export function applySupersededPush<TableRow extends SyncFields>(
  storedRow: TableRow | undefined,
  pushedRow: SyncFields,
  winner: TableRow | null,
): TableRow | undefined {
  // The later edit has not seen `winner`, so it keeps its base version and conflicts in turn.
  const wasEdited = storedRow !== undefined && storedRow.updatedAt !== pushedRow.updatedAt;
  return wasEdited ? storedRow : (winner ?? undefined);
}

export function applyPulledRow<TableRow extends SyncFields>(
  storedRow: TableRow | undefined,
  pulledRow: TableRow | null,
): TableRow | undefined {
  if (storedRow && (storedRow.dirty || storedRow.serverVersion === pulledRow?.serverVersion)) {
    return storedRow;
  }
  return pulledRow ?? undefined;
}
