import { Linking, Platform } from "react-native";
import * as v from "valibot";

import { PRODUCT_IDS, type ProductId, storePurchaseSchema } from "contracts/storeProducts";
import { type NativeTransaction, storeBillingModule } from "modules/store-billing";
import {
  type PurchaseResult,
  STORE_BILLING_ERROR_CODES,
  type StoreBilling,
  StoreBillingError,
  type StoreProduct,
  type StoreTransaction,
} from "src/services/storeBilling/StoreBilling";
import type { Unsubscribe } from "src/services/Unsubscribe";

const PLAY_SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

const PERIODS_BY_DURATION: Record<string, StoreProduct["period"]> = { P1M: "month", P1Y: "year" };

const cancellationSchema = v.object({ code: v.literal("cancelled") });
const codedErrorSchema = v.object({ code: v.picklist(STORE_BILLING_ERROR_CODES) });

function throwBillingError(error: unknown): never {
  const code = v.is(codedErrorSchema, error) ? error.code : "failed";
  throw new StoreBillingError(code, String(error), { cause: error });
}

/** Returns null for a product that this release does not know. */
function parseTransaction(nativeTransaction: NativeTransaction): StoreTransaction | null {
  const { transactionId, ...purchase } = nativeTransaction;
  return v.is(storePurchaseSchema, purchase) ? { transactionId, purchase } : null;
}

async function listProducts(): Promise<StoreProduct[]> {
  const nativeProducts = await storeBillingModule
    .listProducts(PRODUCT_IDS)
    .catch(throwBillingError);
  const products = PRODUCT_IDS.flatMap((productId) => {
    const nativeProduct = nativeProducts.find((product) => product.productId === productId);
    if (!nativeProduct) {
      return [];
    }
    const { billingPeriod, ...fields } = nativeProduct;
    const period = PERIODS_BY_DURATION[billingPeriod];
    return period ? [{ ...fields, productId, period }] : [];
  });
  if (products.length === 0) {
    throw new StoreBillingError(
      "productUnavailable",
      `The store has no monthly or yearly plan for productIds ${PRODUCT_IDS.join(", ")}`,
    );
  }
  return products;
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
  try {
    const nativeTransaction = await storeBillingModule.purchaseProduct(productId);
    if (!nativeTransaction) {
      return { status: "pending" };
    }
    const { transactionId, ...purchase } = nativeTransaction;
    return {
      status: "purchased",
      transaction: { transactionId, purchase: v.parse(storePurchaseSchema, purchase) },
    };
  } catch (error) {
    return v.is(cancellationSchema, error) ? { status: "cancelled" } : throwBillingError(error);
  }
}

async function listTransactions(): Promise<StoreTransaction[]> {
  const nativeTransactions = await storeBillingModule.listTransactions().catch(throwBillingError);
  return nativeTransactions.flatMap((transaction) => parseTransaction(transaction) ?? []);
}

async function restoreTransactions(): Promise<StoreTransaction[] | null> {
  // Google Play has no separate restore call: its query returns what the account owns.
  if (Platform.OS === "ios") {
    try {
      await storeBillingModule.syncTransactions();
    } catch (error) {
      return v.is(cancellationSchema, error) ? null : throwBillingError(error);
    }
  }
  return listTransactions();
}

async function finishTransaction(transactionId: string): Promise<void> {
  if (Platform.OS === "ios") {
    await storeBillingModule.finishTransaction(transactionId).catch(throwBillingError);
  }
}

function addTransactionListener(listener: (transaction: StoreTransaction) => void): Unsubscribe {
  const subscription = storeBillingModule.addListener("onTransaction", (nativeTransaction) => {
    const transaction = parseTransaction(nativeTransaction);
    if (transaction) {
      listener(transaction);
    }
  });
  return () => subscription.remove();
}

async function openSubscriptionManagement(): Promise<void> {
  const request =
    Platform.OS === "ios"
      ? storeBillingModule.showManageSubscriptions()
      : Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
  await request.catch(throwBillingError);
}

export function createDeviceStoreBilling(): StoreBilling {
  return {
    getStore: () => (Platform.OS === "ios" ? "apple" : "google"),
    listProducts,
    purchaseProduct,
    listTransactions,
    restoreTransactions,
    finishTransaction,
    addTransactionListener,
    openSubscriptionManagement,
  };
}
