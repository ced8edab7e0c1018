import { type Entitlement, NO_ENTITLEMENT } from "contracts/entitlement";
import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";

/** Returns a monthly Google Play subscription that renews in 30 days. */
export function buildEntitlement(fields: Partial<Entitlement> = {}): Entitlement {
  return {
    ...NO_ENTITLEMENT,
    premium: true,
    source: "store",
    store: "google",
    productId: MONTHLY_PRODUCT_ID,
    expiresAt: Date.now() + 30 * DAY_MS,
    willRenew: true,
    ...fields,
  };
}
