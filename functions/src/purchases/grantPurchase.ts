import { type Entitlement, hasPremium } from "contracts/entitlement";
import { runUserTransaction } from "functions/src/account/runUserTransaction";
import type { Caller } from "functions/src/authentication";
import { getEntitlementCollection } from "functions/src/documents";
import {
  buildVerifiedFields,
  type EntitlementRecord,
  parseEntitlementRecord,
  toEntitlement,
} from "functions/src/purchases/entitlementRecord";
import type { Store, StoreSubscription } from "functions/src/purchases/PurchaseVerifier";
import {
  type PurchaseHolder,
  readPurchaseHolders,
} from "functions/src/purchases/readPurchaseHolders";

const MAX_ACCOUNT_HOLDER_COUNT = 1;
const MAX_ANONYMOUS_HOLDER_COUNT = 5;

export interface VerifiedPurchase {
  store: Store;
  purchaseId: string;
  subscription: StoreSubscription;
}

/** Whether a user with two purchases keeps `existing` instead of `submitted`. */
function shouldKeepExistingRecord(
  existing: EntitlementRecord,
  submitted: EntitlementRecord,
  now: number,
): boolean {
  if (existing.store === submitted.store && existing.purchaseId === submitted.purchaseId) {
    return existing.checkedAt > submitted.checkedAt;
  }
  if (!hasPremium(toEntitlement(existing), now)) {
    return false;
  }
  // Within one store, a new active purchase is a change of plan, even if it expires earlier.
  const expiresLaterInOtherStore =
    existing.store !== submitted.store && existing.expiresAt > submitted.expiresAt;
  return submitted.lapseReason !== null || expiresLaterInOtherStore;
}

/** Returns the holders of the caller's kind that exceed the limit once the caller is added. */
function selectEvictedHolders(otherHolders: PurchaseHolder[], caller: Caller): PurchaseHolder[] {
  const maxCount = caller.isAnonymous ? MAX_ANONYMOUS_HOLDER_COUNT : MAX_ACCOUNT_HOLDER_COUNT;
  return otherHolders
    .filter(({ record }) => record.isAnonymous === caller.isAnonymous)
    .sort((first, second) => second.record.submittedAt - first.record.submittedAt)
    .slice(maxCount - 1);
}

/** Stores a purchase for `caller` and returns the caller's resulting entitlement. */
export function grantPurchase(
  caller: Caller,
  { store, purchaseId, subscription }: VerifiedPurchase,
  now: number,
): Promise<Entitlement> {
  const purchaseFields = { store, purchaseId, ...buildVerifiedFields(subscription, now) };
  const submitted = { ...purchaseFields, isAnonymous: caller.isAnonymous, submittedAt: now };
  // The holders of a replaced purchase move to its successor, once the successor is paid.
  const { replacedPurchaseId, lapseReason } = subscription;
  const purchaseIds =
    replacedPurchaseId !== null && lapseReason === null
      ? [purchaseId, replacedPurchaseId]
      : [purchaseId];
  const callerDocument = getEntitlementCollection().doc(caller.uid);

  return runUserTransaction(caller.uid, async (transaction) => {
    const snapshot = await transaction.get(callerDocument);
    const existing = parseEntitlementRecord(snapshot);
    if (existing && shouldKeepExistingRecord(existing, submitted, now)) {
      return toEntitlement(existing);
    }

    const holders = await readPurchaseHolders(transaction, store, purchaseIds);
    const otherHolders = holders.filter(({ document }) => document.id !== caller.uid);
    const evictedHolders = selectEvictedHolders(otherHolders, caller);
    for (const holder of otherHolders) {
      if (evictedHolders.includes(holder)) {
        transaction.delete(holder.document);
      } else if (holder.record.checkedAt <= now) {
        transaction.update(holder.document, purchaseFields);
      }
    }
    transaction.set(callerDocument, submitted);
    return toEntitlement(submitted);
  });
}
