import { type CallableOptions, HttpsError } from "firebase-functions/https";

import type { ErrorDetails } from "contracts/callables";
import type { StorePurchase } from "contracts/storeProducts";
import { requireUser } from "functions/src/authentication";
import { type Callable, defineCallable } from "functions/src/defineCallable";
import { grantPurchase, type VerifiedPurchase } from "functions/src/purchases/grantPurchase";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";
import {
  acknowledgePurchaseIfNeeded,
  applyStoreTimeout,
  logStoreError,
} from "functions/src/purchases/storeRequests";

/** Returns null if the store does not confirm the purchase. The claimed productId is not used. */
async function fetchVerifiedPurchase(
  getVerifier: GetPurchaseVerifier,
  { store, purchaseToken }: StorePurchase,
): Promise<VerifiedPurchase | null> {
  try {
    const verifier = getVerifier(store);
    const purchaseId = await applyStoreTimeout(verifier.getPurchaseId(purchaseToken));
    if (purchaseId === null) {
      return null;
    }
    const subscription = await applyStoreTimeout(verifier.fetchSubscription(purchaseId));
    return subscription && { store, purchaseId, subscription };
  } catch (error) {
    logStoreError(`verifyPurchase (${store})`, error);
    throw new HttpsError("unavailable", `The store "${store}" is unreachable`);
  }
}

export function createVerifyPurchase(
  getVerifier: GetPurchaseVerifier,
  options?: CallableOptions<unknown>,
): Callable<"verifyPurchase"> {
  return defineCallable(
    "verifyPurchase",
    requireUser,
    async (request, caller) => {
      const now = Date.now();
      const purchase = await fetchVerifiedPurchase(getVerifier, request);
      if (!purchase) {
        const details: ErrorDetails = { reason: "purchase-rejected" };
        throw new HttpsError("failed-precondition", "The store rejected purchaseToken", details);
      }
      const { store, purchaseId, subscription } = purchase;
      const entitlement = await grantPurchase(caller, purchase, now);
      await acknowledgePurchaseIfNeeded(getVerifier(store), purchaseId, subscription);
      return entitlement;
    },
    options,
  );
}
