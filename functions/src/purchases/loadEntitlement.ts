import { getFirestore } from "firebase-admin/firestore";

import { type Entitlement, hasPremium, NO_ENTITLEMENT } from "contracts/entitlement";
import type { Caller } from "functions/src/authentication";
import { getEntitlementCollection } from "functions/src/documents";
import {
  buildVerifiedFields,
  type EntitlementRecord,
  markStoreUnreachable,
  parseEntitlementRecord,
  toEntitlement,
} from "functions/src/purchases/entitlementRecord";
import type {
  GetPurchaseVerifier,
  StoreSubscription,
} from "functions/src/purchases/PurchaseVerifier";
import { readPurchaseHolders } from "functions/src/purchases/readPurchaseHolders";
import {
  acknowledgePurchaseIfNeeded,
  applyStoreTimeout,
  logStoreError,
} from "functions/src/purchases/storeRequests";

type StoreResponse = StoreSubscription | "not_found" | "unreachable";

async function fetchStoreResponse(
  getVerifier: GetPurchaseVerifier,
  { store, purchaseId }: EntitlementRecord,
): Promise<StoreResponse> {
  try {
    const subscription = await applyStoreTimeout(getVerifier(store).fetchSubscription(purchaseId));
    return subscription ?? "not_found";
  } catch (error) {
    logStoreError(`fetchSubscription (${store})`, error);
    return "unreachable";
  }
}

function applyStoreResponse(
  record: EntitlementRecord,
  response: StoreResponse,
  now: number,
): EntitlementRecord {
  if (response === "unreachable") {
    return markStoreUnreachable(record, now);
  }
  const subscription =
    response === "not_found"
      ? { ...record, willRenew: false, lapseReason: "expired" as const }
      : response;
  return { ...record, ...buildVerifiedFields(subscription, now) };
}

/** Fetches the subscription of `record` and writes the response to every holder of its purchase. */
async function recheckPurchase(
  getVerifier: GetPurchaseVerifier,
  record: EntitlementRecord,
  now: number,
): Promise<void> {
  const response = await fetchStoreResponse(getVerifier, record);
  // Only existing documents are updated, so an account deleted concurrently gets no new entitlement.
  await getFirestore().runTransaction(async (transaction) => {
    const holders = await readPurchaseHolders(transaction, record.store, [record.purchaseId]);
    for (const holder of holders) {
      if (holder.record.checkedAt <= now) {
        transaction.update(holder.document, applyStoreResponse(holder.record, response, now));
      }
    }
  });
  if (response !== "not_found" && response !== "unreachable") {
    await acknowledgePurchaseIfNeeded(getVerifier(record.store), record.purchaseId, response);
  }
}

async function readRecord(uid: string): Promise<EntitlementRecord | undefined> {
  const snapshot = await getEntitlementCollection().doc(uid).get();
  return parseEntitlementRecord(snapshot);
}

/**
 * Returns the entitlement of `uid`, after querying the store if `nextCheckAt` has passed. Access
 * therefore ends at expiry, even if the scheduled check is delayed.
 */
export async function loadEntitlement(
  getVerifier: GetPurchaseVerifier,
  uid: string,
  now: number,
): Promise<Entitlement> {
  let record = await readRecord(uid);
  if (record && record.nextCheckAt !== null && record.nextCheckAt <= now) {
    await recheckPurchase(getVerifier, record, now);
    record = await readRecord(uid);
  }
  return record ? toEntitlement(record) : NO_ENTITLEMENT;
}

export async function isPremiumUser(
  getVerifier: GetPurchaseVerifier,
  user: Pick<Caller, "uid"> | null,
  now: number,
): Promise<boolean> {
  return user !== null && hasPremium(await loadEntitlement(getVerifier, user.uid, now), now);
}
