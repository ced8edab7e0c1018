import { logger } from "firebase-functions";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { grantPurchase } from "functions/src/purchases/grantPurchase";
import { isPremiumUser, loadEntitlement } from "functions/src/purchases/loadEntitlement";
import { recheckDueEntitlements } from "functions/src/recheckEntitlements";
import { createVerifyPurchase } from "functions/src/verifyPurchase";
import { firestore } from "test/emulator/support/isolatedFirestore";
import {
  buildPurchase,
  buildSubscription,
  createMockVerifier,
} from "test/emulator/support/purchases";

const PURCHASED_AT = Date.parse("2027-01-01T00:00:00Z");
const EXPIRES_AT = Date.parse("2027-02-01T06:00:00Z");
const USER = { uid: "user", isAnonymous: false };
const ANONYMOUS_USER = { uid: "anonymous", isAnonymous: true };

let verifier;
const getVerifier = () => verifier;
jest.spyOn(logger, "error").mockImplementation();

function grantSubscription({
  user = USER,
  purchaseId = "purchase",
  now = PURCHASED_AT,
  ...overrides
} = {}) {
  const subscription = buildSubscription({ expiresAt: EXPIRES_AT, ...overrides });
  return grantPurchase(user, { store: "google", purchaseId, subscription }, now);
}

function mockStoreResponse(overrides) {
  verifier.fetchSubscription.mockResolvedValue(
    buildSubscription({ expiresAt: EXPIRES_AT, ...overrides }),
  );
}

async function readRecord(uid = USER.uid) {
  const snapshot = await firestore.doc(`entitlements/${uid}`).get();
  return snapshot.data();
}

beforeEach(() => {
  verifier = createMockVerifier();
});

describe("recheckDueEntitlements", () => {
  it("makes no store request within a day of the last check", async () => {
    await grantSubscription();

    await recheckDueEntitlements(getVerifier, PURCHASED_AT + DAY_MS - 1);

    expect(verifier.fetchSubscription).not.toHaveBeenCalled();
  });

  it("records a refund at the daily check", async () => {
    await grantSubscription();
    mockStoreResponse({ lapseReason: "refunded" });

    await recheckDueEntitlements(getVerifier, PURCHASED_AT + DAY_MS);

    expect(await readRecord()).toMatchObject({ lapseReason: "refunded" });
  });

  it("records a renewal at expiresAt", async () => {
    await grantSubscription({ now: EXPIRES_AT - MINUTE_MS });
    mockStoreResponse({ expiresAt: EXPIRES_AT + 30 * DAY_MS });

    await recheckDueEntitlements(getVerifier, EXPIRES_AT);

    expect(await readRecord()).toMatchObject({ expiresAt: EXPIRES_AT + 30 * DAY_MS });
  });

  it("restores a suspended subscription after its payment succeeds", async () => {
    await grantSubscription({ now: EXPIRES_AT, lapseReason: "suspended" });
    mockStoreResponse({ expiresAt: EXPIRES_AT + 30 * DAY_MS });

    await recheckDueEntitlements(getVerifier, EXPIRES_AT + DAY_MS);

    expect(await readRecord()).toMatchObject({ lapseReason: null });
  });

  it("schedules no further check 180 days after expiry", async () => {
    await grantSubscription();
    mockStoreResponse({ lapseReason: "expired" });

    await recheckDueEntitlements(getVerifier, EXPIRES_AT + 180 * DAY_MS);

    expect(await readRecord()).toMatchObject({ nextCheckAt: null });
  });

  it("writes no entitlement for an account deleted during the store request", async () => {
    await grantSubscription();
    verifier.fetchSubscription.mockImplementation(async () => {
      await firestore.doc(`entitlements/${USER.uid}`).delete();
      return buildSubscription();
    });

    await recheckDueEntitlements(getVerifier, EXPIRES_AT);

    expect(await readRecord()).toBeUndefined();
  });

  it("does not overwrite a newer response with that of a slower request", async () => {
    await grantSubscription();
    verifier.fetchSubscription.mockImplementation(async () => {
      await grantSubscription({ now: EXPIRES_AT + 1, lapseReason: "refunded" });
      return buildSubscription();
    });

    await recheckDueEntitlements(getVerifier, EXPIRES_AT);

    expect(await readRecord()).toMatchObject({ lapseReason: "refunded" });
  });
});

describe("loadEntitlement", () => {
  it("grants no grace period if the store returns expired", async () => {
    await grantSubscription({ now: EXPIRES_AT - MINUTE_MS });
    mockStoreResponse({ lapseReason: "expired" });

    expect(await isPremiumUser(getVerifier, USER, EXPIRES_AT)).toBe(false);
  });

  it("grants no grace period if the store no longer has the purchase", async () => {
    await grantSubscription();
    verifier.fetchSubscription.mockResolvedValue(null);

    expect(await isPremiumUser(getVerifier, USER, EXPIRES_AT)).toBe(false);
  });

  it("grants exactly 3 days of grace while the store is unreachable", async () => {
    await grantSubscription();
    verifier.fetchSubscription.mockRejectedValue(new Error("timeout"));

    expect(await isPremiumUser(getVerifier, USER, EXPIRES_AT + 3 * DAY_MS - 1)).toBe(true);
    expect(await isPremiumUser(getVerifier, USER, EXPIRES_AT + 3 * DAY_MS)).toBe(false);
  });

  it("reports storeUnreachable until a retry succeeds", async () => {
    await grantSubscription();
    verifier.fetchSubscription.mockRejectedValueOnce(new Error("timeout"));

    const first = await loadEntitlement(getVerifier, USER.uid, EXPIRES_AT);
    const second = await loadEntitlement(getVerifier, USER.uid, EXPIRES_AT + 15 * MINUTE_MS);

    expect([first.storeUnreachable, second.storeUnreachable]).toEqual([true, false]);
  });

  it("applies a refund to every holder of the purchase", async () => {
    await grantSubscription({ user: ANONYMOUS_USER });
    await grantSubscription();
    mockStoreResponse({ lapseReason: "refunded" });

    await loadEntitlement(getVerifier, USER.uid, PURCHASED_AT + DAY_MS);

    expect(await readRecord(ANONYMOUS_USER.uid)).toMatchObject({ lapseReason: "refunded" });
  });
});

describe("grantPurchase", () => {
  it("revokes a replaced purchase from another account", async () => {
    await grantSubscription();

    await grantSubscription({
      user: { ...USER, uid: "other" },
      purchaseId: "successor",
      replacedPurchaseId: "purchase",
    });

    expect(await readRecord()).toBeUndefined();
  });

  it("moves the anonymous holder of a replaced purchase to its successor", async () => {
    await grantSubscription({ user: ANONYMOUS_USER });

    await grantSubscription({ purchaseId: "successor", replacedPurchaseId: "purchase" });

    expect(await readRecord(ANONYMOUS_USER.uid)).toMatchObject({ purchaseId: "successor" });
  });
});

describe("acknowledgement", () => {
  function submitPurchase(overrides) {
    verifier.fetchSubscription.mockResolvedValue(
      buildSubscription({ needsAcknowledgement: true, ...overrides }),
    );
    const auth = { uid: USER.uid, token: { firebase: { sign_in_provider: "google.com" } } };
    return createVerifyPurchase(getVerifier).run({
      data: buildPurchase({ store: "google" }),
      auth,
    });
  }

  it("follows the stored grant", async () => {
    let recordAtAcknowledgement;
    verifier.acknowledgePurchase.mockImplementation(async () => {
      recordAtAcknowledgement = await readRecord();
    });

    await submitPurchase();

    expect(recordAtAcknowledgement).toMatchObject({ lapseReason: null });
  });

  it("is not sent for an unpaid purchase", async () => {
    await submitPurchase({ lapseReason: "suspended" });

    expect(verifier.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it("is repeated by the daily check after a failure", async () => {
    verifier.acknowledgePurchase.mockRejectedValueOnce(new Error("timeout"));
    await submitPurchase();

    await recheckDueEntitlements(getVerifier, Date.now() + DAY_MS);

    expect(verifier.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});
