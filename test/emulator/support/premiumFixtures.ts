import { randomUUID } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";

import { ALL_WEEKDAYS } from "contracts/fields";
import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";

export function buildPublishedThought(overrides) {
  return {
    id: randomUUID(),
    type: "reflection",
    title: "Title",
    body: "Body",
    source: "Doorpost",
    premium: false,
    publishedAt: 1000,
    ...overrides,
  };
}

export function buildPublishedSession(overrides) {
  const steps = [{ text: "Step", seconds: 120 }];
  return {
    id: randomUUID(),
    title: "Title",
    focus: "thanks",
    minutes: 2,
    steps,
    premium: false,
    ...overrides,
  };
}

export async function publishItems(collectionId, items) {
  const batch = getFirestore().batch();
  for (const item of items) {
    batch.set(getFirestore().collection(collectionId).doc(item.id), item);
  }
  await batch.commit();
}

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

export function buildRegistration(overrides) {
  return {
    installationId: "phone",
    platform: "ios",
    token: randomUUID(),
    timeZone: "UTC",
    reminders: [{ time: "08:00", days: ALL_WEEKDAYS }],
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
