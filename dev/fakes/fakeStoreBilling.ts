import { MONTHLY_PRODUCT_ID, type ProductId, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import type { FakeGateGuard } from "dev/fakes/fakeGateGuard";
import type { FakeNetworkStatus } from "dev/fakes/fakeNetworkStatus";
import type { CreateState, ObservableState } from "dev/fakes/observableState";
import type { SystemUi } from "dev/fakes/SystemUi";
import type { FakeSubscription } from "dev/functions/devCallableSchemas";
import {
  type PurchaseResult,
  type Store,
  type StoreBilling,
  StoreBillingError,
  type StoreProduct,
  type StoreTransaction,
} from "src/services/storeBilling/StoreBilling";

const PRODUCTS: Record<ProductId, StoreProduct> = {
  [MONTHLY_PRODUCT_ID]: {
    productId: MONTHLY_PRODUCT_ID,
    period: "month",
    displayPrice: "$4.99",
    priceMicros: 4_990_000,
    currencyCode: "USD",
  },
  [YEARLY_PRODUCT_ID]: {
    productId: YEARLY_PRODUCT_ID,
    period: "year",
    displayPrice: "$39.99",
    priceMicros: 39_990_000,
    currencyCode: "USD",
  },
};

export type FakeSubscriptionStatus = Omit<FakeSubscription, "purchaseToken">;

interface StoreState {
  isReachable: boolean;
  isRestricted: boolean;
  /** Makes a purchase wait for `approvePurchase`, like Ask to Buy. */
  needsApproval: boolean;
  pendingProductId: ProductId | null;
  /** The store account's latest purchase. */
  transaction: StoreTransaction | null;
  isFinished: boolean;
  subscription: FakeSubscriptionStatus;
}

const INITIAL_STATE: StoreState = {
  isReachable: true,
  isRestricted: false,
  needsApproval: false,
  pendingProductId: null,
  transaction: null,
  isFinished: true,
  subscription: { status: "active" },
};

export interface FakeStoreBilling extends StoreBilling {
  state: ObservableState<StoreState>;
  /** Adds a subscription to the store account without notifying the app. */
  addSubscription(productId: ProductId): StoreTransaction;
  approvePurchase(): void;
  /** Sends the latest purchase to the transaction listeners. */
  emitTransaction(): void;
}

interface StoreDependencies {
  createState: CreateState;
  createUuid: () => string;
  gateGuard: FakeGateGuard;
  networkStatus: FakeNetworkStatus;
}

export function createFakeStoreBilling(
  { createState, createUuid, gateGuard, networkStatus }: StoreDependencies,
  systemUi: SystemUi,
): FakeStoreBilling {
  const state = createState("storeBilling", INITIAL_STATE);
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  const getStore = (): Store => (gateGuard.state.get().platform === "ios" ? "apple" : "google");

  function simulateRequest(): Promise<void> {
    return state.get().isReachable && networkStatus.state.get().isOnline
      ? Promise.resolve()
      : Promise.reject(new StoreBillingError("storeUnreachable", "The fake store is unreachable"));
  }

  function isSubscriptionOwned(): boolean {
    const { transaction, subscription } = state.get();
    return transaction !== null && ["active", "suspended"].includes(subscription.status);
  }

  function addSubscription(productId: ProductId): StoreTransaction {
    const transactionId = createUuid();
    // The emulator's verifier reads the product from the token.
    const purchaseToken = `${productId}:${transactionId}`;
    const transaction = {
      transactionId,
      purchase: { store: getStore(), productId, purchaseToken },
    };
    state.set({
      transaction,
      isFinished: false,
      pendingProductId: null,
      subscription: { status: "active" },
    });
    return transaction;
  }

  function emitTransaction(): void {
    const { transaction } = state.get();
    if (transaction) {
      for (const listener of listeners) {
        listener(transaction);
      }
    }
  }

  function listTransactions(): Promise<StoreTransaction[]> {
    const { transaction, isFinished } = state.get();
    return Promise.resolve(
      transaction && (isSubscriptionOwned() || !isFinished) ? [transaction] : [],
    );
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
    await simulateRequest();
    if (state.get().isRestricted) {
      throw new StoreBillingError("notAllowed", "Purchases are restricted");
    }
    if (getStore() === "google" && isSubscriptionOwned()) {
      throw new StoreBillingError("alreadyOwned", "The store account has a subscription");
    }
    const { displayPrice, period } = PRODUCTS[productId];
    const isConfirmed = await systemUi.showPrompt({
      title: "Doorpost Premium",
      message: `${displayPrice} per ${period}. This is a simulated store: nothing is charged.`,
      confirmTitle: "Buy",
      cancelTitle: "Cancel",
    });
    if (!isConfirmed) {
      return { status: "cancelled" };
    }
    if (state.get().needsApproval) {
      state.set({ pendingProductId: productId });
      return { status: "pending" };
    }
    return { status: "purchased", transaction: addSubscription(productId) };
  }

  return {
    state,
    addSubscription,
    emitTransaction,
    approvePurchase() {
      const { pendingProductId } = state.get();
      if (pendingProductId) {
        addSubscription(pendingProductId);
        emitTransaction();
      }
    },
    getStore,
    listProducts: () => simulateRequest().then(() => Object.values(PRODUCTS)),
    purchaseProduct,
    listTransactions,
    restoreTransactions: () => simulateRequest().then(listTransactions),
    finishTransaction(transactionId) {
      if (transactionId === state.get().transaction?.transactionId) {
        state.set({ isFinished: true });
      }
      return Promise.resolve();
    },
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await systemUi.showPrompt({
        title: "Subscriptions",
        message: "Change the subscription in the simulator panel.",
        confirmTitle: "Back to Doorpost",
      });
    },
  };
}
