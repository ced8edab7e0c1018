import * as v from "valibot";

import { timestampSchema } from "contracts/fields";
import { unconfirmedEditsSchema } from "contracts/sync";
import type { DocumentDefinition } from "src/services/database/documentStore";

const syncDocumentSchema = v.object({
  /** The account to which this device's rows belong; null after that account was deleted. */
  uid: v.nullable(v.string()),
  /** False until every row is dirty at version 0. Nothing is transferred before that. */
  areRowsReset: v.boolean(),
  lastPulledAt: v.nullable(timestampSchema),
  lastSyncedAt: v.nullable(timestampSchema),
  /** By row key, the `updatedAt` of each edit that was pushed without a result. */
  unconfirmedEdits: v.record(v.string(), unconfirmedEditsSchema),
});

export type SyncDocument = v.InferOutput<typeof syncDocumentSchema>;

export const SYNC_DOCUMENT: DocumentDefinition<SyncDocument> = {
  name: "sync",
  schema: syncDocumentSchema,
};

export function createSyncDocument(uid: string | null): SyncDocument {
  return { uid, areRowsReset: false, lastPulledAt: null, lastSyncedAt: null, unconfirmedEdits: {} };
}
