import type { DocumentSnapshot } from "firebase-admin/firestore";
import * as v from "valibot";

import { type Entitlement, LAPSE_REASONS } from "contracts/entitlement";
import { timestampSchema } from "contracts/fields";
import { productIdSchema, storePurchaseSchema } from "contracts/storeProducts";
import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import type { StoreSubscription } from "functions/src/purchases/PurchaseVerifier";

const CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/** Exceeds the time within which a store resumes a subscription after a pause or failed payment. */
const CHECK_PERIOD_AFTER_EXPIRY_MS = 180 * DAY_MS;

/** The document `entitlements/{uid}`. */
export const entitlementRecordSchema = v.object({
  store: storePurchaseSchema.entries.store,
  purchaseId: v.string(),
  isAnonymous: v.boolean(),
  submittedAt: timestampSchema,
  productId: productIdSchema,
  expiresAt: timestampSchema,
  willRenew: v.boolean(),
  lapseReason: v.nullable(v.picklist(LAPSE_REASONS)),
  storeUnreachable: v.boolean(),
  /** The start time of the latest store request that succeeded. */
  checkedAt: timestampSchema,
  nextCheckAt: v.nullable(timestampSchema),
});
export type EntitlementRecord = v.InferOutput<typeof entitlementRecordSchema>;

/** Returns undefined if the document does not exist. */
export function parseEntitlementRecord(snapshot: DocumentSnapshot): EntitlementRecord | undefined {
  return v.parse(v.optional(entitlementRecordSchema), snapshot.data());
}

type SubscriptionState = Pick<
  StoreSubscription,
  "productId" | "expiresAt" | "willRenew" | "lapseReason"
>;
type CheckFields = Pick<EntitlementRecord, "storeUnreachable" | "checkedAt" | "nextCheckAt">;

function getNextCheckAt(
  { expiresAt, lapseReason }: SubscriptionState,
  now: number,
  intervalMs: number,
): number | null {
  if (now >= expiresAt + CHECK_PERIOD_AFTER_EXPIRY_MS) {
    return null;
  }
  if (lapseReason !== null) {
    return now + CHECK_INTERVAL_MS;
  }
  return now < expiresAt ? Math.min(now + intervalMs, expiresAt) : now + RETRY_INTERVAL_MS;
}

/** Returns the fields of a record whose store returned `subscription`. */
export function buildVerifiedFields(
  subscription: SubscriptionState,
  now: number,
): SubscriptionState & CheckFields {
  const { productId, expiresAt, willRenew, lapseReason } = subscription;
  return {
    productId,
    expiresAt,
    willRenew,
    lapseReason,
    storeUnreachable: false,
    checkedAt: now,
    nextCheckAt: getNextCheckAt(subscription, now, CHECK_INTERVAL_MS),
  };
}

export function markStoreUnreachable(record: EntitlementRecord, now: number): EntitlementRecord {
  const nextCheckAt = getNextCheckAt(record, now, RETRY_INTERVAL_MS);
  return { ...record, storeUnreachable: true, nextCheckAt };
}

export function toEntitlement(record: EntitlementRecord): Entitlement {
  const { store, productId, expiresAt, willRenew, lapseReason, storeUnreachable } = record;
  return {
    premium: lapseReason === null,
    source: "store",
    store,
    productId,
    expiresAt,
    willRenew,
    lapseReason,
    storeUnreachable,
  };
}
