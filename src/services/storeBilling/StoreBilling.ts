import type { ProductId, StorePurchase } from "contracts/storeProducts";
import type { Unsubscribe } from "src/services/Unsubscribe";

export type Store = StorePurchase["store"];

export interface StoreProduct {
  productId: ProductId;
  period: "month" | "year";
  /** The amount billed each period, as the store formats it, such as `$4.99` or `4,99 €`. */
  displayPrice: string;
  /** The same amount in millionths of the currency unit, for comparing products. */
  priceMicros: number;
  /** ISO 4217. */
  currencyCode: string;
}

/** A paid purchase. It grants nothing until the server has verified it. */
export interface StoreTransaction {
  /** Stable across reads, which a signed `purchaseToken` need not be. */
  transactionId: string;
  purchase: StorePurchase;
}

export type PurchaseResult =
  | { status: "purchased"; transaction: StoreTransaction }
  | { status: "cancelled" }
  /** Awaits a parent's approval or a deferred payment; the transaction listener reports the end. */
  | { status: "pending" };

export const STORE_BILLING_ERROR_CODES = [
  "storeUnreachable",
  /** Restrictions, the store account, its country or a declined payment prevent the purchase. */
  "notAllowed",
  /** The store account has a subscription, possibly paused or on hold: restore or manage it. */
  "alreadyOwned",
  "productUnavailable",
  "failed",
] as const;
export type StoreBillingErrorCode = (typeof STORE_BILLING_ERROR_CODES)[number];

export class StoreBillingError extends Error {
  override readonly name = "StoreBillingError";
  readonly code: StoreBillingErrorCode;

  constructor(code: StoreBillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** The App Store or Google Play. Every promise rejects only with a `StoreBillingError`. */
export interface StoreBilling {
  getStore(): Store;
  /** In the order of `PRODUCT_IDS`. Rejects with `productUnavailable` if the store sells none. */
  listProducts(): Promise<StoreProduct[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** Every unfinished transaction, then the current subscription. Never prompts: safe at launch. */
  listTransactions(): Promise<StoreTransaction[]>;
  /**
   * Refreshes from the store, then lists the transactions. iOS asks for the account's password, so
   * call it only from a button. Resolves with null if the user cancels that prompt.
   */
  restoreTransactions(): Promise<StoreTransaction[] | null>;
  /**
   * Call after the server has verified the purchase, also if it found it expired or refunded; iOS
   * lists it until then. Safe to repeat. Does nothing on Android, where the server acknowledges.
   */
  finishTransaction(transactionId: string): Promise<void>;
  /**
   * Reports transactions that complete outside `purchaseProduct`, such as a pending one. Earlier
   * ones are not replayed: call `listTransactions` after subscribing and on each foreground.
   */
  addTransactionListener(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
