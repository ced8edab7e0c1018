import type { LapseReason } from "contracts/entitlement";
import type { ProductId, StorePurchase } from "contracts/storeProducts";

export type Store = StorePurchase["store"];

export interface StoreSubscription {
  productId: ProductId;
  /** Includes the store's own billing grace period. */
  expiresAt: number;
  willRenew: boolean;
  /** Null while the subscription grants access. */
  lapseReason: LapseReason | null;
  needsAcknowledgement: boolean;
  /** The id of the purchase that this one replaced in a change of plan. */
  replacedPurchaseId: string | null;
}

/** The client of one store. A method rejects if the request fails or the error is retryable. */
export interface PurchaseVerifier {
  /** Returns an id that is constant across renewals, or null if `purchaseToken` is invalid. */
  getPurchaseId: (purchaseToken: string) => Promise<string | null>;
  /** Returns null if the store has no paid Doorpost subscription under `purchaseId`. */
  fetchSubscription: (purchaseId: string) => Promise<StoreSubscription | null>;
  /** Absent for a store that needs no acknowledgement from the server. */
  acknowledgePurchase?: (purchaseId: string, productId: ProductId) => Promise<void>;
}

export type GetPurchaseVerifier = (store: Store) => PurchaseVerifier;
