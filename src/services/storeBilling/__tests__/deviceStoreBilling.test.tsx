import { Linking, Platform } from "react-native";

import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { storeBillingModule } from "modules/store-billing";
import { createDeviceStoreBilling } from "src/services/storeBilling/deviceStoreBilling";
import {
  STORE_BILLING_ERROR_CODES,
  StoreBillingError,
} from "src/services/storeBilling/StoreBilling";

jest.mock("modules/store-billing", () => {
  const { NativeModule } = require("expo");
  return {
    storeBillingModule: Object.assign(new NativeModule(), {
      listProducts: jest.fn(),
      purchaseProduct: jest.fn(),
      listTransactions: jest.fn(),
      syncTransactions: jest.fn(),
      finishTransaction: jest.fn(),
      showManageSubscriptions: jest.fn(),
    }),
  };
});

const nativeModule = jest.mocked(storeBillingModule);
const billing = createDeviceStoreBilling();

const price = { displayPrice: "4,99 €", priceMicros: 4_990_000, currencyCode: "EUR" };
const monthlyProduct = { ...price, productId: MONTHLY_PRODUCT_ID, billingPeriod: "P1M" };
const yearlyProduct = { ...price, productId: YEARLY_PRODUCT_ID, billingPeriod: "P1Y" };

const purchase = { store: "apple", productId: MONTHLY_PRODUCT_ID, purchaseToken: "a.b.c" } as const;
const transaction = { transactionId: "2000", purchase };
const nativeTransaction = { transactionId: "2000", ...purchase };
const unknownTransaction = { ...nativeTransaction, productId: "doorpost.other" };

function createNativeError(code) {
  return Object.assign(new Error("The native call failed"), { code });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe("listProducts", () => {
  it("returns the store's prices with the monthly product first", async () => {
    nativeModule.listProducts.mockResolvedValue([yearlyProduct, monthlyProduct]);

    expect(await billing.listProducts()).toEqual([
      { ...price, productId: MONTHLY_PRODUCT_ID, period: "month" },
      { ...price, productId: YEARLY_PRODUCT_ID, period: "year" },
    ]);
  });

  it("omits a product whose billing period is neither a month nor a year", async () => {
    const weeklyProduct = { ...monthlyProduct, billingPeriod: "P1W" };
    nativeModule.listProducts.mockResolvedValue([weeklyProduct, yearlyProduct]);

    expect(await billing.listProducts()).toMatchObject([{ productId: YEARLY_PRODUCT_ID }]);
  });

  it("rejects with productUnavailable if the store returns no product", async () => {
    nativeModule.listProducts.mockResolvedValue([]);

    await expect(billing.listProducts()).rejects.toMatchObject({ code: "productUnavailable" });
  });
});

describe("purchaseProduct", () => {
  it("returns the transaction of a paid purchase", async () => {
    nativeModule.purchaseProduct.mockResolvedValue(nativeTransaction);

    const result = await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(MONTHLY_PRODUCT_ID);
    expect(result).toEqual({ status: "purchased", transaction });
  });

  it("leaves the transaction unfinished for the server to verify", async () => {
    nativeModule.purchaseProduct.mockResolvedValue(nativeTransaction);

    await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it("reports a purchase without a transaction as pending", async () => {
    nativeModule.purchaseProduct.mockResolvedValue(null);

    expect(await billing.purchaseProduct(MONTHLY_PRODUCT_ID)).toEqual({ status: "pending" });
  });

  it("reports a cancellation as a result", async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError("cancelled"));

    expect(await billing.purchaseProduct(MONTHLY_PRODUCT_ID)).toEqual({ status: "cancelled" });
  });

  it.each(STORE_BILLING_ERROR_CODES)("keeps the native error code %s", async (code) => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError(code));

    await expect(billing.purchaseProduct(MONTHLY_PRODUCT_ID)).rejects.toMatchObject({ code });
  });
});

describe("listTransactions", () => {
  it("omits the transaction of an unknown product", async () => {
    nativeModule.listTransactions.mockResolvedValue([unknownTransaction, nativeTransaction]);

    expect(await billing.listTransactions()).toEqual([transaction]);
  });
});

describe("addTransactionListener", () => {
  it("reports the transactions of known products until it is removed", () => {
    const listener = jest.fn();
    const removeListener = billing.addTransactionListener(listener);

    nativeModule.emit("onTransaction", unknownTransaction);
    nativeModule.emit("onTransaction", nativeTransaction);
    removeListener();
    nativeModule.emit("onTransaction", nativeTransaction);

    expect(listener.mock.calls).toEqual([[transaction]]);
  });
});

describe("on iOS", () => {
  it("restores the transactions that exist after the sync", async () => {
    nativeModule.listTransactions.mockResolvedValue([]);
    nativeModule.syncTransactions.mockImplementation(async () => {
      await Promise.resolve();
      nativeModule.listTransactions.mockResolvedValue([nativeTransaction]);
    });

    expect(await billing.restoreTransactions()).toEqual([transaction]);
  });

  it("resolves a restore with null if the user cancels the sign-in prompt", async () => {
    nativeModule.syncTransactions.mockRejectedValue(createNativeError("cancelled"));

    expect(await billing.restoreTransactions()).toBeNull();
  });

  it("finishes a transaction by its transactionId", async () => {
    nativeModule.finishTransaction.mockResolvedValue();

    await billing.finishTransaction("2000");

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith("2000");
  });

  it.each([
    ["listProducts", "listProducts"],
    ["purchaseProduct", "purchaseProduct"],
    ["listTransactions", "listTransactions"],
    ["restoreTransactions", "syncTransactions"],
    ["finishTransaction", "finishTransaction"],
    ["openSubscriptionManagement", "showManageSubscriptions"],
  ])("%s maps an unknown error code of %s to failed", async (functionName, nativeFunctionName) => {
    const cause = createNativeError("ERR_UNEXPECTED");
    nativeModule[nativeFunctionName].mockRejectedValue(cause);

    const request = billing[functionName]();

    await expect(request).rejects.toBeInstanceOf(StoreBillingError);
    await expect(request).rejects.toMatchObject({ code: "failed", cause });
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("restores without a sync", async () => {
    nativeModule.listTransactions.mockResolvedValue([nativeTransaction]);

    expect(await billing.restoreTransactions()).toEqual([transaction]);
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });

  it("leaves the acknowledgement to the server", async () => {
    await billing.finishTransaction("2000");

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it("opens the subscription center of Google Play", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

    await billing.openSubscriptionManagement();

    expect(openUrl).toHaveBeenCalledWith("https://play.google.com/store/account/subscriptions");
  });
});
