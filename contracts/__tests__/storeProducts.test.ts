import * as v from "valibot";

import {
  PURCHASE_TOKEN_MAX_LENGTH,
  storePurchaseSchema,
  YEARLY_PRODUCT_ID,
} from "contracts/storeProducts";

const purchase = {
  store: "google",
  productId: YEARLY_PRODUCT_ID,
  purchaseToken: "x".repeat(PURCHASE_TOKEN_MAX_LENGTH),
};

describe("storePurchaseSchema", () => {
  it("accepts a purchaseToken of the maximum length", () => {
    expect(v.is(storePurchaseSchema, purchase)).toBe(true);
  });

  it.each([
    ["an unknown store", { store: "other" }],
    ["an unknown productId", { productId: "doorpost.other" }],
    ["an empty purchaseToken", { purchaseToken: "" }],
    ["a purchaseToken above the maximum length", { purchaseToken: `${purchase.purchaseToken}x` }],
    ["an environment chosen by the client", { environment: "Xcode" }],
  ])("rejects %s", (_description, fields) => {
    expect(v.is(storePurchaseSchema, { ...purchase, ...fields })).toBe(false);
  });
});
