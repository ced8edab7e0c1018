import { getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";

import { type Entitlement, hasPremium, NO_ENTITLEMENT } from "contracts/entitlement";
import type { Caller } from "functions/src/authentication";
import { getEntitlementCollection } from "functions/src/documents";
import {
  buildAnsweredFields,
  type EntitlementRecord,
  entitlementRecordSchema,
  markStoreUnreachable,
  toEntitlement,
} from "functions/src/purchases/entitlementRecord";
import type {
  GetPurchaseVerifier,
  StoreSubscription,
} from "functions/src/purchases/PurchaseVerifier";
import { readPurchaseHolders } from "functions/src/purchases/readPurchaseHolders";
import {
  acknowledgeIfNeeded,
  applyStoreTimeout,
  logStoreError,
} from "functions/src/purchases/storeRequests";

type StoreAnswer = StoreSubscription | "not_found" | "unreachable";

async function fetchStoreAnswer(
  getVerifier: GetPurchaseVerifier,
  { store, purchaseId }: EntitlementRecord,
): Promise<StoreAnswer> {
  try {
    const subscription = await applyStoreTimeout(getVerifier(store).fetchSubscription(purchaseId));
    return subscription ?? "not_found";
  } catch (error) {
    logStoreError(`fetchSubscription (${store})`, error);
    return "unreachable";
  }
}

function applyAnswer(
  record: EntitlementRecord,
  answer: StoreAnswer,
  now: number,
): EntitlementRecord {
  if (answer === "unreachable") {
    return markStoreUnreachable(record, now);
  }
  const subscription =
    answer === "not_found"
      ? { ...record, willRenew: false, lapseReason: "expired" as const }
      : answer;
  return { ...record, ...buildAnsweredFields(subscription, now) };
}

/** Asks the store about the purchase of `record` and stores the answer for all of its holders. */
async function recheckPurchase(
  getVerifier: GetPurchaseVerifier,
  record: EntitlementRecord,
  now: number,
): Promise<void> {
  const answer = await fetchStoreAnswer(getVerifier, record);
  // Only existing documents are updated, so an account deleted meanwhile gets no new entitlement.
  await getFirestore().runTransaction(async (transaction) => {
    const holders = await readPurchaseHolders(transaction, record.store, [record.purchaseId]);
    for (const holder of holders) {
      if (holder.record.checkedAt <= now) {
        transaction.update(holder.document, applyAnswer(holder.record, answer, now));
      }
    }
  });
  if (typeof answer === "object") {
    await acknowledgeIfNeeded(getVerifier(record.store), record.purchaseId, answer);
  }
}

async function readRecord(uid: string): Promise<EntitlementRecord | undefined> {
  const snapshot = await getEntitlementCollection().doc(uid).get();
  return v.parse(v.optional(entitlementRecordSchema), snapshot.data());
}

/**
 * Returns the entitlement of `uid`, after asking the store if a check is due. Access therefore ends
 * at expiry, however late the scheduled check runs.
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
