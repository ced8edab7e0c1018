import { androidpublisher, type androidpublisher_v3, auth } from "@googleapis/androidpublisher";
import * as v from "valibot";

import type { LapseReason } from "contracts/entitlement";
import { productIdSchema } from "contracts/storeProducts";
import type { PurchaseVerifier, StoreSubscription } from "functions/src/purchases/PurchaseVerifier";

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

// 400: malformed token. 404: unknown token. 410: expired more than 60 days ago. The code is read
// from the API's error body, because a failed request for an access token can have the same status.
const invalidTokenBodySchema = v.object({ error: v.object({ code: v.picklist([400, 404, 410]) }) });
const invalidTokenErrorSchema = v.object({ response: v.object({ data: invalidTokenBodySchema }) });

const paidLineItemSchema = v.looseObject({ productId: productIdSchema, expiryTime: v.string() });

function getLapseReason(purchase: PlayPurchase, expiresAt: number): LapseReason | null {
  if (purchase.canceledStateContext?.replacementCancellation) {
    return "expired";
  }
  switch (purchase.subscriptionState) {
    case "SUBSCRIPTION_STATE_ACTIVE":
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
      return null;
    case "SUBSCRIPTION_STATE_CANCELED":
      return Date.now() < expiresAt ? null : "expired";
    case "SUBSCRIPTION_STATE_ON_HOLD":
    case "SUBSCRIPTION_STATE_PAUSED":
    case "SUBSCRIPTION_STATE_PENDING":
      return "suspended";
    default:
      // Google Play reports a revoked (refunded) subscription as expired.
      return "expired";
  }
}

function parseSubscription(purchase: PlayPurchase): StoreSubscription | null {
  // A deferred change of plan has two line items; the latest expiryTime belongs to the current one.
  const [lineItem] = (purchase.lineItems ?? [])
    .filter((item) => v.is(paidLineItemSchema, item))
    .sort((first, second) => Date.parse(second.expiryTime) - Date.parse(first.expiryTime));
  if (!lineItem) {
    return null;
  }
  const expiresAt = Date.parse(lineItem.expiryTime);
  return {
    productId: lineItem.productId,
    expiresAt,
    willRenew: purchase.lineItems?.some((item) => item.autoRenewingPlan?.autoRenewEnabled) ?? false,
    lapseReason: getLapseReason(purchase, expiresAt),
    needsAcknowledgement: purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
    replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
  };
}

/** Authenticates as the service account of the functions. The purchase id is the purchase token. */
export function createGoogleVerifier(packageName: string): PurchaseVerifier {
  const { purchases } = androidpublisher({
    version: "v3",
    auth: new auth.GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" }),
  });

  return {
    getPurchaseId: (purchaseToken) => Promise.resolve(purchaseToken),

    async fetchSubscription(token) {
      try {
        const response = await purchases.subscriptionsv2.get({ packageName, token });
        return parseSubscription(response.data);
      } catch (error) {
        if (v.is(invalidTokenErrorSchema, error)) {
          return null;
        }
        throw error;
      }
    },

    async acknowledgePurchase(token, subscriptionId) {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId, token });
    },
  };
}
