import { randomUUID } from "node:crypto";

import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";

export function buildPurchase(overrides) {
  return {
    store: "apple",
    productId: MONTHLY_PRODUCT_ID,
    purchaseToken: randomUUID(),
    ...overrides,
  };
}

export function buildSubscription(overrides) {
  return {
    productId: MONTHLY_PRODUCT_ID,
    expiresAt: Date.parse("2100-01-01"),
    willRenew: true,
    lapseReason: null,
    needsAcknowledgement: false,
    replacedPurchaseId: null,
    ...overrides,
  };
}

/** Returns a verifier whose methods a test can inspect and override. */
export function createMockVerifier(subscription = buildSubscription()) {
  return {
    getPurchaseId: jest.fn(async (purchaseToken) => purchaseToken),
    fetchSubscription: jest.fn().mockResolvedValue(subscription),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
  };
}
