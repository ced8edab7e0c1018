import * as v from "valibot";

import { idSchema, timestampSchema } from "contracts/fields";
import { type Row, rowSchemas, syncEntries, TABLE_NAMES, type TableName } from "contracts/rows";
import { DAY_MS } from "contracts/timeZones";

// The limits of one push request and of one pull response.
export const MAX_BATCH_ROW_COUNT = 200;
export const MAX_BATCH_BYTES = 1_000_000;

export const MAX_UNCONFIRMED_EDIT_COUNT = 20;

/** How long a deleted row keeps its content. */
export const DELETED_ROW_RETENTION_MS = 30 * DAY_MS;

export function getRowKey(table: TableName, id: string): string {
  return `${table}_${id}`;
}

/** Returns the longest prefix of `items` within the batch limits, measured as UTF-8 JSON. */
export function takeBatch<Item>(items: Item[]): Item[] {
  const encoder = new TextEncoder();
  const batch: Item[] = [];
  let byteCount = 0;
  for (const item of items.slice(0, MAX_BATCH_ROW_COUNT)) {
    byteCount += encoder.encode(JSON.stringify(item)).length;
    if (byteCount > MAX_BATCH_BYTES) {
      break;
    }
    batch.push(item);
  }
  return batch;
}

export interface PushedRow {
  table: TableName;
  /** `row.serverVersion` is the version on which the edit is based. `row.dirty` is ignored. */
  row: Row;
  /**
   * The `updatedAt` of each earlier edit of this row that the device pushed without receiving a
   * result. `row` replaces those edits, so they do not conflict with it.
   */
  unconfirmedEdits: number[];
}

export const unconfirmedEditsSchema = v.pipe(
  v.array(timestampSchema),
  v.maxLength(MAX_UNCONFIRMED_EDIT_COUNT),
);

export const pushedRowSchema: v.GenericSchema<unknown, PushedRow> = v.variant(
  "table",
  TABLE_NAMES.map((table) =>
    v.strictObject({
      table: v.literal(table),
      row: rowSchemas[table],
      unconfirmedEdits: unconfirmedEditsSchema,
    }),
  ),
);

export interface ServerRow {
  table: TableName;
  id: string;
  /** Ready to store, with `dirty` false. Null if the row was deleted and has been purged. */
  row: Row | null;
}

export const serverRowSchema: v.GenericSchema<unknown, ServerRow> = v.variant(
  "table",
  TABLE_NAMES.map((table) =>
    v.object({ table: v.literal(table), id: idSchema, row: v.nullable(rowSchemas[table]) }),
  ),
);

const pushResultSchema = v.variant("status", [
  // The server holds the pushed row. `updatedAt` is the value after clamping.
  v.object({
    status: v.literal("accepted"),
    serverVersion: syncEntries.serverVersion,
    updatedAt: timestampSchema,
  }),
  v.object({ status: v.literal("superseded"), winner: serverRowSchema }),
  v.object({ status: v.literal("invalid"), reason: v.string() }),
]);
export type PushResult = v.InferOutput<typeof pushResultSchema>;

/**
 * The SDK attaches the token of whoever is signed in when the request leaves. If that user is not
 * `expectedUid`, the server refuses the request. The value grants no access.
 */
const expectedUidSchema = v.string();

export const syncPushSchemas = {
  request: v.strictObject({
    expectedUid: expectedUidSchema,
    installationId: idSchema,
    /** Each item is a PushedRow, validated separately so that an invalid one blocks no other. */
    rows: v.pipe(
      v.array(v.unknown()),
      v.maxLength(MAX_BATCH_ROW_COUNT),
      v.rawCheck(({ dataset, addIssue }) => {
        if (dataset.typed && takeBatch(dataset.value).length < dataset.value.length) {
          addIssue({ expected: `<=${MAX_BATCH_BYTES} bytes` });
        }
      }),
    ),
  }),
  /** One result per item of `rows`, in the same order. */
  response: v.object({ results: v.array(pushResultSchema) }),
};

export const syncPullSchemas = {
  request: v.strictObject({
    expectedUid: expectedUidSchema,
    lastPulledAt: v.nullable(timestampSchema),
  }),
  response: v.object({
    rows: v.array(serverRowSchema),
    /** The value to send in the next request. */
    lastPulledAt: v.nullable(timestampSchema),
    hasMore: v.boolean(),
  }),
};
