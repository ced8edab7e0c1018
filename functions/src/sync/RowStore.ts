import * as v from "valibot";

import { idSchema, timestampSchema } from "contracts/fields";
import { syncEntries } from "contracts/rows";
import { type ServerRow, unconfirmedEditsSchema } from "contracts/sync";

export const recordMetadataSchema = v.object({
  serverVersion: syncEntries.serverVersion,
  /** Equals `row.updatedAt`, and remains after a purge. */
  updatedAt: timestampSchema,
  /** Strictly increases across the writes of one user. */
  serverUpdatedAt: timestampSchema,
  /** Set while the row is deleted and still has content. */
  purgeAt: v.nullable(timestampSchema),
  /** The pushed edit that produced this version, before clamping. Null for a new conflict copy. */
  lastEdit: v.nullable(
    v.object({
      installationId: idSchema,
      updatedAt: timestampSchema,
      unconfirmedEdits: unconfirmedEditsSchema,
    }),
  ),
  /** The fingerprints of the current version and its most recent predecessors, oldest first. */
  fingerprints: v.array(v.string()),
});

/** A row as the server stores it. */
export type RowRecord = ServerRow & v.InferOutput<typeof recordMetadataSchema>;

/** A record before the transaction assigns its `serverUpdatedAt`. */
export type PendingRecord = Omit<RowRecord, "serverUpdatedAt">;

export function toServerRow({ table, id, row }: ServerRow): ServerRow {
  return { table, id, row };
}

export function purgeRecord(record: RowRecord): RowRecord {
  // `serverVersion` and `serverUpdatedAt` stay: devices that have the delete need not pull it again.
  return { ...record, row: null, purgeAt: null };
}

/** All reads must precede `writeRecords`. */
export interface RowTransaction {
  readLastServerUpdatedAt(): Promise<number>;
  /** Omits the keys that have no record. */
  readRecords(keys: string[]): Promise<RowRecord[]>;
  writeRecords(records: RowRecord[], lastServerUpdatedAt: number): void;
}

/** The rows of one user. */
export interface RowStore {
  /** Transactions are serializable, and `runOperations` may be retried. */
  runTransaction<Result>(
    runOperations: (transaction: RowTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Returns the first `limit` records with a greater `serverUpdatedAt`, in ascending order. */
  readRecordsAfter(serverUpdatedAt: number, limit: number): Promise<RowRecord[]>;
}
