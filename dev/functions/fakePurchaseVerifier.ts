import { createHash } from "node:crypto";

import { type DocumentReference, getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";

import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";
import { type FakeSubscription, fakeSubscriptionSchema } from "dev/functions/devCallableSchemas";
import { getEntitlementCollection } from "functions/src/documents";
import type { PurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

const PERIOD_MS = { [MONTHLY_PRODUCT_ID]: 30 * DAY_MS, [YEARLY_PRODUCT_ID]: 365 * DAY_MS };

function getSubscriptionDocument(purchaseToken: string): DocumentReference {
  const id = createHash("sha256").update(purchaseToken).digest("hex");
  return getFirestore().collection("fakeSubscriptions").doc(id);
}

/** Sets the store's response for a token, and makes the check of its entitlements due. */
export async function saveFakeSubscription(subscription: FakeSubscription): Promise<void> {
  const { purchaseToken } = subscription;
  await getSubscriptionDocument(purchaseToken).set(subscription);
  const holders = await getEntitlementCollection().where("purchaseId", "==", purchaseToken).get();
  // runThoughtReminders can leave checkedAt in the future, which would discard the new response.
  await Promise.all(holders.docs.map(({ ref }) => ref.update({ checkedAt: 0, nextCheckAt: 0 })));
}

/**
 * Serves both stores. A token without a saved response is active. The product is yearly if the token
 * contains the yearly product id.
 */
const fakePurchaseVerifier: PurchaseVerifier = {
  getPurchaseId: (purchaseToken) => Promise.resolve(purchaseToken),

  async fetchSubscription(purchaseToken) {
    const snapshot = await getSubscriptionDocument(purchaseToken).get();
    const { status, expiresAt, willRenew } = v.parse(
      fakeSubscriptionSchema,
      snapshot.data() ?? { purchaseToken, status: "active" },
    );
    if (status === "unreachable") {
      throw new Error("The fake store is unreachable");
    }
    if (status === "invalid") {
      return null;
    }
    const isActive = status === "active";
    const productId = purchaseToken.includes(YEARLY_PRODUCT_ID)
      ? YEARLY_PRODUCT_ID
      : MONTHLY_PRODUCT_ID;
    return {
      productId,
      expiresAt: expiresAt ?? Date.now() + (isActive ? PERIOD_MS[productId] : 0),
      willRenew: willRenew ?? isActive,
      lapseReason: isActive ? null : status,
      needsAcknowledgement: false,
      replacedPurchaseId: null,
    };
  },
};

export function getFakeVerifier(): PurchaseVerifier {
  return fakePurchaseVerifier;
}
