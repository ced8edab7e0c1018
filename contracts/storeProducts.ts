import * as v from "valibot";

import { createTextSchema } from "contracts/fields";

export const MONTHLY_PRODUCT_ID = "doorpost.premium.monthly";
export const YEARLY_PRODUCT_ID = "doorpost.premium.yearly";

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const productIdSchema = v.picklist(PRODUCT_IDS);

/** Leaves room for the chain of three certificates in the header of Apple's JWS. */
export const PURCHASE_TOKEN_MAX_LENGTH = 32_768;

/** The input of `verifyPurchase`. Every field is the client's claim until the store confirms it. */
export const storePurchaseSchema = v.strictObject({
  store: v.picklist(["apple", "google"]),
  productId: productIdSchema,
  /** StoreKit 2's signed transaction (a JWS), or Google Play's purchase token. */
  purchaseToken: createTextSchema(1, PURCHASE_TOKEN_MAX_LENGTH),
});
export type StorePurchase = v.InferOutput<typeof storePurchaseSchema>;
