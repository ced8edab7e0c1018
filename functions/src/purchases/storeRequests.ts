import { logger } from "firebase-functions";

import type { PurchaseVerifier, StoreSubscription } from "functions/src/purchases/PurchaseVerifier";

const STORE_TIMEOUT_MS = 8000;

/** Rejects if `request` is pending after the timeout. Apple's client has no timeout option. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The store did not respond within ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Logs only the message: the error objects of Google's client contain the purchase token. */
export function logStoreError(operation: string, error: unknown): void {
  logger.error(`${operation} failed: ${String(error)}`);
}

/**
 * Call after the grant is stored. A failure is only logged: the daily check repeats the call, and
 * Google Play allows 3 days before it refunds an unacknowledged purchase.
 */
export async function acknowledgePurchaseIfNeeded(
  verifier: PurchaseVerifier,
  purchaseId: string,
  { needsAcknowledgement, lapseReason, productId }: StoreSubscription,
): Promise<void> {
  if (!needsAcknowledgement || lapseReason !== null || !verifier.acknowledgePurchase) {
    return;
  }
  try {
    await applyStoreTimeout(verifier.acknowledgePurchase(purchaseId, productId));
  } catch (error) {
    logStoreError("acknowledgePurchase", error);
  }
}
